// Who is waiting and who is going, with Let in and a menu for each of them.
import { frozenRefusal, type ActivityDetail, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, Card, EmptyState, IconButton, Row, Sheet, Text } from '@/components';
import { useJustChanged } from '@/components/useJustChanged';
import { useReader } from '@/device/clock';
import { space } from '@/theme';
import { PersonRow } from './PersonRow';
import { useGuestActions } from './useGuestActions';
import { WaitlistNotice } from './WaitlistNotice';

export function PeopleLists({ activity }: { activity: ActivityDetail }) {
  const navigation = useNavigation();
  const online = useOnline();
  const isOpen = useReader(({ now }) => !frozenRefusal(activity, now));
  const { letIn, dismiss, dismissalOf, isBusy } = useGuestActions(activity);
  const [menu, setMenu] = useState<{ person?: PublicUser; open: boolean }>({ open: false });
  const waiting = isOpen ? (activity.waiting ?? []) : [];
  const guests = activity.participants.filter(({ id }) => id !== activity.hostId);
  // The next person's button moves up to where the last one was tapped.
  const held = useJustChanged(waiting.length);

  if (waiting.length + guests.length === 0) {
    return isOpen ? (
      <EmptyState icon="people" title="Nobody yet" message="Share the link to get it going." />
    ) : (
      <EmptyState icon="people" title="Nobody joined" message="You can host it again any time." />
    );
  }

  const closeMenu = () => setMenu({ ...menu, open: false });
  const choose = (action: (person: PublicUser) => unknown) => () => {
    closeMenu();
    if (menu.person) action(menu.person);
  };
  const more = (person: PublicUser) =>
    isOpen && (
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${person.displayName}`}
        variant="plain"
        onPress={() => setMenu({ person, open: true })}
      />
    );

  return (
    <>
      {waiting.length > 0 && <WaitlistNotice activity={activity} />}
      <Section title={activity.approval ? 'Asking to join' : 'Waiting'}>
        {waiting.map((person) => (
          <PersonRow key={person.id} person={person}>
            <Button
              slim
              variant="tinted"
              label="Let in"
              aria-label={`Let in ${person.displayName}`}
              disabled={!online}
              held={held}
              busy={isBusy(person)}
              onPress={() => letIn(person)}
            />
            {more(person)}
          </PersonRow>
        ))}
      </Section>
      <Section title={isOpen ? 'Going' : 'Joined'}>
        {guests.map((person) => (
          <PersonRow key={person.id} person={person}>
            {more(person)}
          </PersonRow>
        ))}
      </Section>
      <Sheet open={menu.open && isOpen} onClose={closeMenu} title={menu.person?.displayName ?? ''}>
        <Row
          icon="person"
          title="View profile"
          onPress={choose(({ id }) => navigation.navigate('User', { id }))}
        />
        {menu.person && (
          <Row
            danger
            icon="person-remove"
            title={dismissalOf(menu.person).verb}
            subtitle={online ? undefined : 'Needs a connection.'}
            disabled={!online}
            onPress={choose(dismiss)}
          />
        )}
      </Sheet>
    </>
  );
}

const Section = ({ title, children }: { title: string; children: ReactNode[] }) =>
  children.length > 0 && (
    <View style={styles.section}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { paddingRight: space.xs },
});
