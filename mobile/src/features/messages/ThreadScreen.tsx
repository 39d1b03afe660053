// An activity's messages: the host's latest on top, then the thread, quick messages and the field.
import { countOf, isolated, LIMITS, type Message } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  Header,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
  Touchable,
} from '@/components';
import { useKeyboardOpen } from '@/device/useKeyboardOpen';
import { space } from '@/theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import type { ThreadParts } from './parts';
import { Pinned } from './Pinned';
import type { ThreadController } from './useThread';

interface Props {
  thread: ThreadController;
  parts: ThreadParts;
}

const CLOSED = `Messages have closed. They are erased ${LIMITS.thread.keptDays} days later.`;

function Conversation({ thread, parts, messages }: Props & { messages: Message[] }) {
  const { pinned, quickMessages, sending, query } = thread;
  // Above the keyboard, a small phone has room only for the thread.
  const hasRoom = !useKeyboardOpen();
  // The message outlasts its menu, for the report that the menu opens.
  const [menu, setMenu] = useState<{ message: Message; open: boolean }>();
  const choose = (message: Message) => setMenu({ message, open: true });

  return (
    <>
      <View style={styles.top}>
        <OfflineBanner message="There may be newer messages." />
        {thread.refreshFailed && (
          <Notice
            tone="warning"
            message="The latest messages did not load."
            action={{ label: 'Try again', onPress: () => void query.refetch() }}
          />
        )}
        {hasRoom && pinned && (
          <Touchable onPress={() => choose(pinned)}>
            <Card>
              <Pinned message={pinned} lines={2} />
            </Card>
          </Touchable>
        )}
      </View>
      <MessageList thread={thread} messages={messages} onChoose={choose} />
      {hasRoom && quickMessages.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {quickMessages.map((text) => (
            <Chip key={text} label={text} onPress={() => sending.send(text)} />
          ))}
        </ScrollView>
      )}
      {menu && (
        <parts.MessageReport key={menu.message.id} message={menu.message}>
          {(startReport) => (
            <MessageMenu
              {...menu}
              thread={thread}
              onClose={() => setMenu({ ...menu, open: false })}
              onReport={startReport}
            />
          )}
        </parts.MessageReport>
      )}
    </>
  );
}

export function ThreadScreen({ thread, parts }: Props) {
  const navigation = useNavigation();
  const { activity, query, shutOut, isClosed, sending } = thread;
  const subtitle =
    activity &&
    `${isolated(activity.title)} · ${countOf(activity.joinedCount, 'person', 'people').replace(' ', '\u00A0')}`;
  const footer = isClosed ? (
    <Text variant="caption" center>
      {CLOSED}
    </Text>
  ) : (
    <Composer sending={sending} />
  );

  return (
    <Screen
      scroll={false}
      header={<Header back title="Messages" subtitle={!shutOut && subtitle} />}
      footer={query.data && footer}
    >
      {shutOut ? (
        <EmptyState
          icon="lock-closed"
          title="You cannot read these messages"
          message={shutOut}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryState query={query}>
          {(messages) => <Conversation thread={thread} parts={parts} messages={messages} />}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingTop: space.lg, gap: space.sm },
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
