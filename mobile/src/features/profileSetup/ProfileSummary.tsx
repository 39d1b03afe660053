// The last step of setup: every answer, each leading back to its step.
import { formatLongDate, GENDER_LABELS, languageName } from '@nearby/core';
import { Avatar, Row } from '@/components';
import type { ProfileField } from './profileDraft';
import type { ProfileForm } from './useProfileForm';

interface Props {
  form: ProfileForm;
  onEdit?: (field: ProfileField) => void;
}

export function ProfileSummary({ form: { draft, errors, today }, onEdit }: Props) {
  const row = (field: ProfileField, label: string) => ({
    subtitle: errors[field] ?? label,
    danger: Boolean(errors[field]),
    disabled: !onEdit,
    onPress: () => onEdit?.(field),
  });

  return (
    <>
      <Row icon="person" title={draft.displayName} {...row('displayName', 'Name')} />
      <Row
        icon="calendar"
        title={formatLongDate(draft.birthDate, today)}
        {...row('birthDate', 'Born · others see your age group')}
      />
      <Row
        icon="male-female"
        title={draft.gender ? GENDER_LABELS[draft.gender] : ''}
        {...row('gender', 'Gender · not shown to others')}
      />
      <Row
        icon="language"
        title={draft.languages.map(languageName).join(', ')}
        {...row('languages', 'Languages')}
      />
      <Row
        leading={<Avatar person={draft} />}
        title={draft.photoUrl ? 'Photo added' : 'No photo yet'}
        {...row('photoUrl', 'Optional')}
      />
    </>
  );
}
