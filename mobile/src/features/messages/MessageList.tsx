// The messages, with the newest at the foot. Scrolling up loads older ones.
import type { Message } from '@nearby/core';
import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Notice, Spinner } from '@/components';
import { space } from '@/theme';
import { Bubble, UnsentBubble } from './Bubble';
import type { Unsent } from './useSending';
import type { ThreadController } from './useThread';

interface Props {
  thread: ThreadController;
  messages: Message[];
  onChoose: (message: Message) => void;
}

/** Someone who has scrolled back stays there when a message arrives. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ thread, messages, onChoose }: Props) {
  const { sending, isClosed, loadOlder } = thread;
  const list = useRef<FlatList<Message | Unsent>>(null);
  const rows = [...sending.unsent, ...messages];
  const latestOwn = sending.unsent[0]?.key;
  useEffect(() => {
    if (latestOwn) list.current?.scrollToOffset({ offset: 0 });
  }, [latestOwn]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="chatbubbles"
          title={isClosed ? 'No messages' : 'No messages yet'}
          message="Everyone who has joined reads what is written here. Nobody sees your number."
        />
      </ScrollView>
    );
  }
  const failure = thread.olderFailed ? (
    <Notice
      tone="danger"
      message="Older messages did not load."
      action={{ label: 'Try again', onPress: loadOlder }}
    />
  ) : null;

  return (
    <FlatList
      inverted
      ref={list}
      role="log"
      aria-label="Messages"
      data={rows}
      keyExtractor={(row) => ('id' in row ? (row.key ?? row.id) : row.key)}
      renderItem={({ item }) =>
        'id' in item ? (
          <Bubble message={item} onPress={() => onChoose(item)} />
        ) : (
          <UnsentBubble message={item} sending={sending} />
        )
      }
      ListFooterComponent={thread.loadingOlder ? <Spinner /> : failure}
      onEndReached={loadOlder}
      initialNumToRender={15}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  empty: { flexGrow: 1 },
});
