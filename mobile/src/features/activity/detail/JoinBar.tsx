// What is pinned under the detail screen: Join, Leave or the waitlist, with a line that explains.
import { LIMITS, type Activity } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '@/components';
import { useJoining } from '@/components/activity/useJoining';
import { useJustChanged } from '@/components/useJustChanged';
import type { Standing } from '@/data/standing';
import { space } from '@/theme';

const WITH_BAR: readonly Standing['kind'][] = [
  'open',
  'full',
  'refused',
  'asked',
  'waiting',
  'joined',
];

export const hasJoinBar = (standing: Standing | null): standing is Standing =>
  standing !== null && WITH_BAR.includes(standing.kind);

export function JoinBar({ activity, standing }: { activity: Activity; standing: Standing }) {
  const { state, waitlistPosition } = activity.viewer;
  const { join, leave, wait, stopWaiting } = useJoining(activity, useJustChanged(state));
  const stopLabel = activity.approval ? 'Withdraw request' : 'Leave waitlist';

  switch (standing.kind) {
    case 'joined':
      return (
        <Row
          icon="checkmark-circle"
          title="You're going"
          trailing={<Button variant="tinted" label="Leave" {...leave} />}
        />
      );
    case 'asked':
      return (
        <>
          <Row
            icon="hourglass"
            title="You have asked to join"
            subtitle="You hold no spot until the host lets you in. We will tell you the answer."
          />
          <Button compact variant="tinted" label={stopLabel} {...stopWaiting} />
        </>
      );
    case 'waiting':
      return (
        <>
          <Row
            icon="hourglass"
            title={`You are number ${waitlistPosition} on the waitlist`}
            subtitle={
              standing.lastCall
                ? 'If a spot opens now, everyone waiting is told, and the first to tap Join gets it.'
                : `You are signed up when it is your turn. In the last ${LIMITS.lastCallHours} hours, you are asked first.`
            }
          />
          <Button compact variant="tinted" label={stopLabel} {...stopWaiting} />
        </>
      );
    case 'full':
      return (
        <View style={styles.pair}>
          <Button variant="tinted" label="Join" style={styles.minor} {...join} />
          <Button label="Join waitlist" style={styles.major} {...wait} />
        </View>
      );
    default:
      return (
        <>
          {standing.kind === 'refused' && <Reason text={standing.reason} />}
          {standing.kind === 'open' && state === 'waiting' && (
            <Row icon="flash" title="A spot is free" subtitle="The first to tap Join gets it." />
          )}
          <Button
            label={activity.approval ? 'Ask to join' : 'Join'}
            {...join}
            disabled={join.disabled || standing.kind === 'refused'}
          />
          {state === 'waiting' && (
            <Button compact variant="plain" label={stopLabel} {...stopWaiting} />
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
