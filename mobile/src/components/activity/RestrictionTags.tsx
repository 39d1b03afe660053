// A tag for each of an activity's restrictions. The one that keeps the person out has a lock.
import { restrictionLabels, type RestrictionKind, type Restrictions } from '@nearby/core';
import { Tag } from '../Chip';

interface Props {
  limits: Restrictions;
  unmet?: RestrictionKind | null;
  onArt?: boolean;
}

export function RestrictionTags({ limits, unmet, onArt }: Props) {
  return restrictionLabels(limits).map(({ kind, label }) => (
    <Tag
      key={kind}
      label={label}
      small={!onArt}
      tone={onArt ? 'glass' : 'brand'}
      icon={kind === unmet ? 'lock-closed' : undefined}
    />
  ));
}
