// One message: the person's own at the end of the line, everyone else's at its start.
import { formatSentAt, isolated, type Message } from '@nearby/core';
import { View } from 'react-native';
import { Button, Text, Touchable } from '@/components';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { makeStyles, radii, sizes, space } from '@/theme';
import type { Sending, Unsent } from './useSending';

export function Bubble({ message, onPress }: { message: Message; onPress: () => void }) {
  const styles = useStyles();
  const { author, text, isByHost, createdAt } = message;
  const isOwn = useMe()?.id === author.id;
  const time = useReader((reader) => formatSentAt(createdAt, reader));
  const name = `${isolated(author.displayName)}${isByHost ? ', host' : ''}`;

  return (
    <Touchable
      aria-label={`${isOwn ? 'You' : name}, ${time}: ${text}`}
      accessibilityHint="Shows what you can do with this message."
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, isOwn ? styles.own : styles.other]}
    >
      {!isOwn && (
        <Text variant="label" color={isByHost ? 'brand' : 'muted'}>{`${name} · ${time}`}</Text>
      )}
      <Text prose color={isOwn ? 'white' : 'ink'} style={styles.text}>
        {text}
      </Text>
      {isOwn && <Text variant="label" color="white" style={styles.state}>{`Sent · ${time}`}</Text>}
    </Touchable>
  );
}

export function UnsentBubble({ message, sending }: { message: Unsent; sending: Sending }) {
  const styles = useStyles();
  const { text, isSending } = message;
  return (
    <View>
      <View style={[styles.bubble, styles.own, !isSending && styles.failed]}>
        <Text prose selectable color={isSending ? 'white' : 'ink'} style={styles.text}>
          {text}
        </Text>
        <Text variant="label" color={isSending ? 'white' : 'danger'} style={styles.state}>
          {isSending ? 'Sending…' : 'Not sent'}
        </Text>
      </View>
      {!isSending && (
        <View style={styles.actions}>
          <Button
            compact
            variant="plain"
            label="Discard"
            onPress={() => sending.discard(message)}
          />
          <Button
            compact
            variant="tinted"
            label="Send again"
            onPress={() => sending.retry(message)}
          />
        </View>
      )}
    </View>
  );
}

const TAIL = 6;

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    minHeight: sizes.touch,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.crimson, borderBottomEndRadius: TAIL },
  other: { alignSelf: 'flex-start', backgroundColor: colors.card, borderBottomStartRadius: TAIL },
  failed: { backgroundColor: colors.dangerSoft, borderColor: colors.danger },
  text: { fontWeight: '500' },
  state: { alignSelf: 'flex-end', fontWeight: '600' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: space.xs,
  },
}));
