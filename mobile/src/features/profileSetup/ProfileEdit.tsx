// Edits the whole profile on one page, and asks before changes are thrown away.
import type { OwnUser } from '@nearby/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '@/api/connection';
import { Button, Card, confirm, Header, OfflineBanner, Screen, toast } from '@/components';
import { space } from '@/theme';
import {
  BirthDateField,
  GenderField,
  LanguagesField,
  NameField,
  ProfilePhotoField,
} from './profileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEdit({ me }: { me: OwnUser }) {
  const form = useProfileForm(me);
  const navigation = useNavigation();
  const online = useOnline();

  usePreventRemove(form.changed && !form.saved, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!form.saved) return;
    toast.success('Profile saved.');
    navigation.goBack();
  }, [form.saved]);

  return (
    <Screen
      header={<Header back title="Edit profile" />}
      footer={<Button label="Save" disabled={!online} busy={form.saving} onPress={form.save} />}
    >
      <OfflineBanner message="You can save when you are back online." />
      <Card style={{ gap: space.gutter }}>
        <ProfilePhotoField form={form} />
        <NameField form={form} />
        <BirthDateField form={form} />
        <GenderField form={form} />
        <LanguagesField form={form} />
      </Card>
    </Screen>
  );
}
