// What a host can do with their activity, for its detail screen.
import { countOf, editRefusal, frozenRefusal, LIMITS, type ActivityDetail } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Notice, Row, Tag, Text, Touchable } from '@/components';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { makeStyles, sizes, space } from '@/theme';
import { CancelSheet } from './CancelSheet';
import { draftAgain } from './draftStore';

export function HostTools({ activity }: { activity: ActivityDetail }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const { now } = useReader();
  const [cancelling, setCancelling] = useState(false);
  const { id, series, approval, waitlistCount } = activity;
  if (activity.hostId !== me?.id) return null;

  const open = !frozenRefusal(activity, now);
  const guests =
    activity.joinedCount > 1 ? countOf(activity.joinedCount - 1, 'guest') : 'No guests';
  const waiting =
    open && waitlistCount > 0
      ? approval
        ? countOf(waitlistCount, 'request')
        : `${waitlistCount} waiting`
      : undefined;

  async function hostAgain() {
    if (await draftAgain(activity)) navigation.navigate('NewActivity');
  }

  return (
    <Card title="Host tools">
      {series?.waitsForRoom && (
        <Notice
          tone="warning"
          icon="repeat"
          title="The next date is waiting"
          message={`You are hosting ${LIMITS.upcomingHosted} upcoming activities, which is the most. It is added once one ends or is cancelled.`}
        />
      )}
      <Row
        icon="people"
        title="People"
        subtitle={guests}
        aria-label={['People', guests, waiting].filter(Boolean).join(', ')}
        trailing={waiting && <Tag tone="warning" icon="hourglass" label={waiting} />}
        onPress={() => navigation.navigate('People', { id })}
      />
      {!editRefusal(activity, {}, now) && (
        <Row
          icon="create"
          title="Edit"
          onPress={() => navigation.navigate('EditActivity', { id })}
        />
      )}
      {!(open && activity.repeat) && !series?.otherDates.length && (
        <Row icon="repeat" title="Host again" onPress={() => void hostAgain()} />
      )}
      {open && (
        <Touchable onPress={() => setCancelling(true)} style={styles.cancel}>
          <Text variant="strong" color="danger" center>
            Cancel activity
          </Text>
        </Touchable>
      )}
      <CancelSheet
        activity={activity}
        open={cancelling && open}
        onClose={() => setCancelling(false)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cancel: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
