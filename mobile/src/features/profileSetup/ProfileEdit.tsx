// Edits the whole profile on one page, and asks before changes are thrown away.
import type { OwnUser } from '@nearby/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '@/api/connection';
import { Button, Card, confirm, Header, Notice, OfflineBanner, Screen } from '@/components';
import { space } from '@/theme';
import {
  BirthDateField,
  GenderField,
  LanguagesField,
  NameField,
  ProfilePhotoField,
} from './profileFields';
import { useProfileEdit } from './useProfileEdit';

export function ProfileEdit({ me }: { me: OwnUser }) {
  const { form, changed, resumed, finished, save, discard } = useProfileEdit(me);
  const navigation = useNavigation();
  const online = useOnline();

  // A save that is under way cannot be taken back, and says how it ends.
  usePreventRemove(changed && !save.busy, async ({ data }) => {
    const agreed = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (!agreed) return;
    discard();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return (
    <Screen
      header={<Header back title="Edit profile" />}
      footer={<Button label="Save" disabled={!online} busy={save.busy} onPress={save.submit} />}
    >
      <OfflineBanner message="You can save when you are back online." />
      {resumed && changed && (
        <Notice
          icon="document-text"
          message="Your changes from last time are not saved yet."
          action={{ label: 'Discard them', onPress: discard }}
        />
      )}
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
