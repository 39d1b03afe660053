// On the detail screen, for those who have joined: the host's latest message, and the way to all.
import type { Activity } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Card, Row, Tag } from '@/components';
import { useUnreadEntryOf } from '@/data/inbox';
import { threadQuery } from '@/data/messages';
import { useReader } from '@/device/clock';
import { Pinned } from './Pinned';

function JoinedCard({ id }: { id: string }) {
  const navigation = useNavigation();
  const newest = useInfiniteQuery(threadQuery(id)).data?.pages[0];
  const isUnread = useUnreadEntryOf(id) !== undefined;
  const now = useReader((reader) => reader.now);
  const isClosed = newest && Date.parse(newest.closesAt) <= now;
  if (isClosed && newest.items.length === 0) return null;

  return (
    <Card>
      {newest?.pinned && <Pinned message={newest.pinned} lines={6} />}
      <Row
        icon="chatbubbles"
        title={isClosed ? 'Read the messages' : 'Message the group'}
        trailing={isUnread ? <Tag icon="ellipse" label="Unread" /> : undefined}
        onPress={() => navigation.navigate('Messages', { id })}
      />
    </Card>
  );
}

export const ThreadCard = ({ activity: { id, viewer } }: { activity: Activity }) =>
  viewer.state === 'joined' && <JoinedCard id={id} />;
