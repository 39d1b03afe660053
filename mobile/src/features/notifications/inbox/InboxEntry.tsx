// One inbox entry: a stripe and an icon for its kind, what happened, and when.
import { formatAgo, type InboxRow, type NotificationType } from '@nearby/core';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '@/components';
import { timeLeft } from '@/components/activity/reviewWindow';
import { useReader } from '@/device/clock';
import { makeStyles, radii, space, useTheme, type ColorName, type IconName } from '@/theme';

const LOOKS: Record<NotificationType, { icon: IconName; color: ColorName }> = {
  edited: { icon: 'create', color: 'accent' },
  cancelled: { icon: 'close-circle', color: 'danger' },
  joined: { icon: 'person-add', color: 'success' },
  blockedJoined: { icon: 'ban', color: 'danger' },
  left: { icon: 'exit', color: 'star' },
  requested: { icon: 'hand-right', color: 'accent' },
  declined: { icon: 'remove-circle', color: 'muted' },
  invited: { icon: 'repeat', color: 'brand' },
  seriesStopped: { icon: 'stop-circle', color: 'muted' },
  spotOpen: { icon: 'flash', color: 'star' },
  removed: { icon: 'person-remove', color: 'danger' },
  promoted: { icon: 'ticket', color: 'success' },
  match: { icon: 'notifications', color: 'brand' },
  message: { icon: 'chatbubble', color: 'brand' },
  restored: { icon: 'refresh-circle', color: 'success' },
  reminder: { icon: 'alarm', color: 'brand' },
  reviewPrompt: { icon: 'star', color: 'star' },
  reviewSummary: { icon: 'ribbon', color: 'star' },
};

const MOST_AVATARS = 5;

export function InboxEntry({ entry, onPress }: { entry: InboxRow; onPress: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { type, activityTitle, message, guests, read, createdAt, reviewsCloseAt } = entry;
  const { icon, color } = LOOKS[type];
  const when = useReader((reader) =>
    [formatAgo(createdAt, reader), reviewsCloseAt && timeLeft(reviewsCloseAt, reader.now)]
      .filter(Boolean)
      .join(' · '),
  );

  return (
    <Touchable
      role="link"
      aria-label={`${read ? '' : 'Unread. '}${activityTitle}: ${message} ${when}`}
      onPress={onPress}
      style={[styles.entry, !read && styles.unread]}
    >
      <View style={[styles.stripe, { backgroundColor: colors[color] }]} />
      <View style={[styles.disc, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={18} color="card" />
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {activityTitle}
        </Text>
        <Text variant="caption" color={read ? 'muted' : 'ink'}>
          {message}
        </Text>
        {guests.length > 0 && (
          <View style={styles.guests}>
            {guests.slice(0, MOST_AVATARS).map((guest) => (
              <Avatar key={guest.id} person={guest} size={28} />
            ))}
          </View>
        )}
        <Text variant="label" color={read ? 'muted' : 'brand'} style={styles.when}>
          {when}
        </Text>
      </View>
      {!read && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: {
    flexDirection: 'row',
    gap: space.lg,
    marginTop: space.md,
    padding: space.lg,
    paddingStart: space.gutter,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  unread: { backgroundColor: colors.tint, borderColor: colors.tint },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: space.xs },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
  guests: { flexDirection: 'row', gap: space.xs, marginVertical: 2 },
  when: { marginTop: 2 },
  dot: {
    width: space.md,
    height: space.md,
    marginTop: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
