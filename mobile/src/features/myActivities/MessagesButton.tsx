// Opens an activity's messages while they are open or unread. A dot marks the unread.
import { threadClosesAt, type Activity } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '@/components';
import { useUnreadEntryOf } from '@/data/inbox';
import { useThreadAhead } from '@/data/messages';
import { useReader } from '@/device/clock';
import { makeStyles, radii } from '@/theme';

export function MessagesButton({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, title, viewer } = activity;
  const isUnread = useUnreadEntryOf(id) !== undefined;
  const mayBeOpen = useReader(({ now }) => now < threadClosesAt(activity).getTime());
  const isJoined = viewer.state === 'joined';
  useThreadAhead(isJoined && isUnread ? id : undefined);
  if (!isJoined || !(mayBeOpen || isUnread)) return null;

  return (
    <View>
      <IconButton
        icon={isUnread ? 'chatbubbles' : 'chatbubbles-outline'}
        variant="tinted"
        label={`${isUnread ? 'Unread messages' : 'Messages'} in ${title}`}
        onPress={() => navigation.navigate('Messages', { id })}
      />
      {isUnread && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: -4,
    end: -4,
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
}));
