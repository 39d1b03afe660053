// Reminders, notifications and the account.
import { REMINDER_LEADS_MIN, type ReminderLeadMin } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { ChipGroup, confirm, Header, Row, Screen, Text } from '@/components';
import { signOut } from '@/data/account';
import { useLocalSettings } from '@/store/localSettings';
import { AlertsSection } from './AlertsSection';
import { BlockedRow } from './BlockedRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NotifyRow } from './NotifyRow';
import { PrivateGuestRow } from './PrivateGuestRow';
import { Section } from './Section';

const LEAD_LABELS: Record<ReminderLeadMin, string> = { 15: '15 min', 60: '1 hour', 1440: '1 day' };

const LEADS = REMINDER_LEADS_MIN.map((value) => ({ value, label: LEAD_LABELS[value] }));

async function confirmSignOut() {
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      'Drafts and reminders on this device are erased. Calendar entries stay, but no longer follow changes.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (agreed) await signOut();
}

function LeadTime() {
  const { reminderLeadMin, notify } = useLocalSettings();
  if (!notify.reminders) return null;
  return (
    <ChipGroup
      label="How long before the start"
      options={LEADS}
      selected={reminderLeadMin}
      onPress={(value) => void useLocalSettings.setState({ reminderLeadMin: value })}
    />
  );
}

interface Props {
  /** What other features add. */
  parts: { OnTimeRow: ComponentType; PermissionNotice: ComponentType };
}

export function SettingsScreen({ parts }: Props) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header back title="Settings" />}>
      <parts.PermissionNotice />
      <Section title="Reminders">
        <NotifyRow
          kind="reminders"
          icon="alarm"
          title="Remind me"
          subtitle="Before an activity starts"
        />
        <LeadTime />
        <parts.OnTimeRow />
      </Section>
      <Section title="Notifications">
        <NotifyRow
          kind="changes"
          icon="create"
          title="Changes"
          subtitle="Edits, cancellations and your spot"
        />
        <NotifyRow
          kind="messages"
          icon="chatbubbles"
          title="Messages"
          subtitle="From the people you are meeting"
        />
        <NotifyRow
          kind="joins"
          icon="person-add"
          title="New guests"
          subtitle="Joins, requests and drop-outs when you host"
        />
        <NotifyRow kind="reviews" icon="star" title="Review prompts" subtitle="After an activity" />
        <Text variant="caption">Your inbox lists all of these either way.</Text>
      </Section>
      <AlertsSection />
      <Section title="Safety and help">
        <PrivateGuestRow />
        <BlockedRow />
        <Row
          icon="information-circle"
          title="About"
          subtitle="Contact and data credits"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Section title="Account">
        <Row danger icon="log-out" title="Sign out" onPress={() => void confirmSignOut()} />
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}
