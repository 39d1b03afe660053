// What a host can do with their activity, for its detail screen.
import { editRefusal, frozenRefusal, type ActivityDetail } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Avatar, Button, Card, Row, Sheet, Text } from '@/components';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { space } from '@/theme';
import { draftAgain } from './draftStore';
import { useHostActions } from './useHostActions';

export function HostTools({ activity }: { activity: ActivityDetail }) {
  const navigation = useNavigation();
  const me = useMe();
  const { now } = useReader();
  const online = useOnline();
  const [listing, setListing] = useState(false);
  const { cancel, cancelling, remove, removingId } = useHostActions(activity, () =>
    setListing(false),
  );
  if (activity.hostId !== me?.id) return null;

  const open = !frozenRefusal(activity, now);
  const guests = activity.participants.filter((person) => person.id !== activity.hostId);
  const removable = open && guests.length > 0;
  const tool = { variant: 'tinted', compact: true, disabled: !online, style: styles.tool } as const;

  return (
    <Card title="Host tools">
      <View style={styles.tools}>
        {!editRefusal(activity, {}, now) && (
          <Button
            {...tool}
            label="Edit"
            icon="create-outline"
            onPress={() => navigation.navigate('EditActivity', { id: activity.id })}
          />
        )}
        <Button
          {...tool}
          label="Host again"
          icon="repeat"
          onPress={() =>
            void draftAgain(activity).then(
              (drafted) => drafted && navigation.navigate('NewActivity'),
            )
          }
        />
        {removable && (
          <Button
            {...tool}
            label="Remove participant"
            icon="person-remove-outline"
            onPress={() => setListing(true)}
          />
        )}
        {open && (
          <Button
            {...tool}
            label="Cancel activity"
            icon="close-circle-outline"
            variant="danger"
            busy={cancelling}
            onPress={() => void cancel()}
          />
        )}
      </View>
      <Sheet
        open={listing && removable}
        onClose={() => setListing(false)}
        title="Remove participant"
      >
        <Text color="muted">People can be removed until the activity starts.</Text>
        {guests.map((guest) => (
          <Row
            key={guest.id}
            leading={<Avatar person={guest} />}
            title={guest.displayName}
            subtitle={`Trust score ${guest.trustScore}`}
            trailing={
              <Button
                label="Remove"
                aria-label={`Remove ${guest.displayName}`}
                variant="danger"
                compact
                disabled={!online}
                busy={removingId === guest.id}
                onPress={() => void remove(guest)}
              />
            }
          />
        ))}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { flexGrow: 1, minWidth: '45%' },
});
