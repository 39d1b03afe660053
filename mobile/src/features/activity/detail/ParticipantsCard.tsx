// Who is going, and a dashed ring for each spot that is still free.
import {
  countOf,
  spotsLeftInWords,
  type Activity,
  type ActivityDetail,
  type PublicUser,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text, Touchable, TrustBadge } from '@/components';
import { isOpen } from '@/components/activity/activityWords';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { makeStyles, radii, sizes, space } from '@/theme';

/** Past this many, one ring counts the rest, so that 50 spots do not bury the page. */
const MOST_RINGS = 9;

/** Five to a row on most phones, and four on the narrowest. */
const SEAT_WIDTH = 66;

const times = (count: number) => Array.from({ length: count }, (_, index) => index);

interface Props {
  activity: Activity;
  detail: ActivityDetail | undefined;
}

export function ParticipantsCard({ activity, detail }: Props) {
  const styles = useStyles();
  const { spots, joinedCount, host } = activity;
  const open = isOpen(
    activity,
    useReader((reader) => reader.now),
  );
  const people = detail?.participants ?? [host];
  const free = open ? spots - joinedCount : 0;
  const rings = free > MOST_RINGS ? MOST_RINGS - 1 : free;
  const waiting = open && detail?.waitlistCount ? ` · ${detail.waitlistCount} waiting` : '';

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {`${joinedCount} ${open ? 'going' : 'joined'}`}
        </Text>
        <Text variant="caption">
          {open ? spotsLeftInWords(activity) + waiting : countOf(spots, 'spot')}
        </Text>
      </View>
      {activity.approval && activity.viewer.state !== 'joined' && (
        <Text variant="caption">The host approves each guest. Guests see who else is coming.</Text>
      )}
      <View style={styles.seats}>
        {people.map((person) => (
          <Participant key={person.id} person={person} />
        ))}
        {/* Those who have not loaded yet, or whom the viewer may not see. */}
        {times(joinedCount - people.length).map((index) => (
          <View key={`taken ${index}`} aria-hidden style={styles.seat}>
            <View style={[styles.circle, styles.taken]}>
              <Icon name="person" color="placeholder" />
            </View>
          </View>
        ))}
        {times(Math.min(free, MOST_RINGS)).map((index) => (
          <View key={`free ${index}`} aria-hidden style={styles.seat}>
            <View style={[styles.circle, styles.free]}>
              {index === rings && (
                <Text
                  variant="label"
                  color="muted"
                  allowFontScaling={false}
                >{`+${free - rings}`}</Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Participant({ person }: { person: PublicUser }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isMe = useMe()?.id === person.id;
  const isDeleted = person.ageGroup === null;
  return (
    <Touchable
      role="link"
      aria-label={isMe ? `You, ${person.displayName}` : person.displayName}
      accessibilityHint={`Trust score ${person.trustScore}`}
      disabled={isDeleted}
      onPress={() => navigation.navigate('User', { id: person.id })}
      style={styles.seat}
    >
      <Avatar person={person} />
      <Text variant="label" color="muted" numberOfLines={1} style={styles.name}>
        {isMe ? 'You' : person.displayName.split(' ')[0]}
      </Text>
      <TrustBadge brief person={person} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  seats: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, rowGap: space.sm },
  seat: { minWidth: SEAT_WIDTH, alignItems: 'center', gap: space.xs },
  name: { maxWidth: SEAT_WIDTH - space.xs },
  circle: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  taken: { backgroundColor: colors.skeleton },
  free: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.placeholder },
}));
