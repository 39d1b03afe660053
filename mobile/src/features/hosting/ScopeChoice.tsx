// Asks which dates of a series an edit or a cancellation is for.
import { formatFixedDay, type ActivityDetail, type Scope } from '@nearby/core';
import { ChipGroup, Field } from '@/components';

const hasLaterDates = ({ repeat, series, startAt }: ActivityDetail) =>
  repeat !== null || Boolean(series?.otherDates.some((other) => other.startAt > startAt));

interface Props {
  activity: ActivityDetail;
  scope: Scope;
  onChange: (scope: Scope) => void;
  /** Why only "This and later dates" can be chosen. */
  fixedBecause?: string;
}

export function ScopeChoice({ activity, scope, onChange, fixedBecause }: Props) {
  if (!hasLaterDates(activity)) return null;
  const day = formatFixedDay(activity.startAt, activity.timezone);
  return (
    <Field label="Which dates?" hint={fixedBecause}>
      <ChipGroup
        label="Which dates?"
        options={[
          { value: 'one', label: `This date, ${day}`, disabled: fixedBecause !== undefined },
          { value: 'following', label: 'This and later dates' },
        ]}
        selected={scope ?? 'one'}
        onPress={(chosen) => onChange(chosen === 'following' ? chosen : undefined)}
      />
    </Field>
  );
}
