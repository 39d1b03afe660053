// A card's Join button, or in a few words why there is none.
import type { Activity } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { useStanding } from '@/data/standing';
import { space } from '@/theme';
import { Button } from '../Button';
import { Tag } from '../Chip';
import { useJoining } from './useJoining';

export function JoinButton({ activity }: { activity: Activity }) {
  const standing = useStanding(activity);
  const { join, wait } = useJoining(activity);
  const joinProps = {
    slim: true,
    label: 'Join',
    'aria-label': `Join ${activity.title}`,
    ...join,
  };
  const askProps = { label: 'Ask to join', 'aria-label': `Ask to join ${activity.title}` };

  switch (standing?.kind) {
    case 'open':
      return <Button {...joinProps} {...(activity.approval && askProps)} />;
    case 'full':
      return (
        <View style={styles.pair}>
          <Button
            slim
            variant="tinted"
            label="Waitlist"
            aria-label={`Waitlist for ${activity.title}`}
            {...wait}
          />
          <Button variant="tinted" {...joinProps} />
        </View>
      );
    case 'refused':
      return (
        <Button
          slim
          disabled
          icon="lock-closed"
          label={standing.brief}
          aria-label={`Join ${activity.title}. ${standing.reason}`}
        />
      );
    case 'asked':
      return <Tag tone="warning" icon="hourglass" label="Asked" />;
    case 'waiting':
      return (
        <Tag
          tone="warning"
          icon="hourglass"
          label={`Waitlist #${activity.viewer.waitlistPosition}`}
        />
      );
    case 'joined':
      return <Tag tone="success" icon="checkmark-circle" label="Joined" />;
    case 'hosting':
      return <Tag icon="star" label="Hosting" />;
    case 'underway':
      return <Tag tone={standing.attending ? 'success' : 'neutral'} label="Happening now" />;
    case 'ended':
      return <Tag tone="neutral" label="Ended" />;
    case 'cancelled':
      return <Tag tone="danger" icon="close-circle" label="Cancelled" />;
    case undefined:
      return null;
  }
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
