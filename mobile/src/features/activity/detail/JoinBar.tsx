// What is pinned under the detail screen: Join, Leave or the waitlist, with a line that explains.
import { LIMITS, type Activity } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '@/components';
import { useJoining } from '@/components/activity/useJoining';
import { useJustChanged } from '@/components/useJustChanged';
import type { Standing } from '@/data/standing';
import { space } from '@/theme';

const WAITLIST_CLOSED = `The waitlist closed ${LIMITS.waitlistClosesHours} hours before the start. If a spot opens, the first to join gets it.`;

const WITH_BAR: readonly Standing['kind'][] = ['open', 'full', 'refused', 'waiting', 'joined'];

export const hasJoinBar = (standing: Standing | null): standing is Standing =>
  standing !== null && WITH_BAR.includes(standing.kind);

export function JoinBar({ activity, standing }: { activity: Activity; standing: Standing }) {
  const { state, waitlistPosition } = activity.viewer;
  const { join, leave, wait, stopWaiting } = useJoining(activity, useJustChanged(state));

  switch (standing.kind) {
    case 'joined':
      return (
        <Row
          icon="checkmark-circle"
          title="You're going"
          trailing={<Button variant="tinted" label="Leave" {...leave} />}
        />
      );
    case 'waiting':
      return (
        <>
          <Row
            icon="hourglass"
            title={
              standing.waitlistOpen
                ? `You are number ${waitlistPosition} on the waitlist`
                : 'No spot opened in time'
            }
            subtitle={
              standing.waitlistOpen
                ? `You are signed up as soon as it is your turn, until ${LIMITS.waitlistClosesHours} hours before the start.`
                : WAITLIST_CLOSED
            }
          />
          <Button compact variant="tinted" label="Leave waitlist" {...stopWaiting} />
        </>
      );
    case 'full':
      return (
        <>
          {!standing.waitlistOpen && <Reason text={WAITLIST_CLOSED} />}
          <View style={styles.pair}>
            <Button variant="tinted" label="Join" style={styles.minor} {...join} />
            {standing.waitlistOpen && (
              <Button label="Join waitlist" style={styles.major} {...wait} />
            )}
          </View>
        </>
      );
    default:
      return (
        <>
          {standing.kind === 'refused' && <Reason text={standing.reason} />}
          <Button label="Join" {...join} disabled={join.disabled || standing.kind === 'refused'} />
          {state === 'waiting' && (
            <Button compact variant="plain" label="Leave waitlist" {...stopWaiting} />
          )}
        </>
      );
  }
}

const Reason = ({ text }: { text: string }) => (
  <Text variant="caption" center>
    {text}
  </Text>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  minor: { flex: 1 },
  major: { flex: 2 },
});
