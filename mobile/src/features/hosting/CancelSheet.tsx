// Asks before an activity is cancelled: which dates, and what to tell its people.
import { cancellationSchema, countOf, LIMITS, type ActivityDetail, type Scope } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { useFormWrite } from '@/api/useWrite';
import { Button, Sheet, Text, TextField, toast } from '@/components';
import { useJustChanged } from '@/components/useJustChanged';
import { cancelActivity } from '@/data/hosting';
import { space } from '@/theme';
import { ScopeChoice } from './ScopeChoice';

function whatFollows({ joinedCount, waitlistCount, repeat }: ActivityDetail, scope: Scope) {
  if (scope) return 'Everyone on these dates will be told, and no more will be added.';
  const people = joinedCount - 1 + waitlistCount;
  const told = people
    ? `${countOf(people, 'person', 'people')} will be told.`
    : 'Nobody has joined yet.';
  return repeat ? `${told} The other dates go ahead.` : told;
}

interface Props {
  activity: ActivityDetail;
  open: boolean;
  onClose: () => void;
}

export function CancelSheet({ activity, open, onClose }: Props) {
  const { id } = activity;
  const online = useOnline();
  const held = useJustChanged(open);
  const [scope, setScope] = useState<Scope>();
  const [reason, setReason] = useState('');
  const { data: checked, error } = cancellationSchema.safeParse({ reason });
  const { submit, underWay } = useFormWrite(
    cancelActivity,
    () => checked && { id, scope, ...checked },
    {
      onDone(_, sent) {
        toast.success(
          sent.scope ? 'This and later dates are cancelled.' : 'Your activity is cancelled.',
        );
        onClose();
      },
    },
  );

  return (
    <Sheet
      {...{ open, onClose }}
      title="Cancel this activity?"
      footer={
        <View style={styles.buttons}>
          <Button
            label="Keep it"
            variant="plain"
            held={held}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            label="Yes, cancel it"
            variant="danger"
            held={held}
            disabled={!online}
            busy={underWay.some((other) => other.id === id)}
            onPress={submit}
            style={styles.button}
          />
        </View>
      }
    >
      <ScopeChoice activity={activity} scope={scope} onChange={setScope} />
      <Text color="muted">{`${whatFollows(activity, scope)} This cannot be undone.`}</Text>
      <TextField
        label="Reason"
        placeholder="e.g. The pitch is flooded"
        hint="Optional. Guests will read it."
        value={reason}
        onChangeText={setReason}
        error={error?.issues[0]?.message}
        limit={LIMITS.cancelReason.max}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
