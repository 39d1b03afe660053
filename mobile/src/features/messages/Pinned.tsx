// The host's latest message.
import { isolated, type Message } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { useMe } from '@/store/session';
import { space } from '@/theme';

export function Pinned({ message: { author, text }, lines }: { message: Message; lines?: number }) {
  const name = useMe()?.id === author.id ? 'you' : isolated(author.displayName);
  return (
    <View style={styles.pinned}>
      <View style={styles.source}>
        <Icon name="megaphone" size={14} />
        <Text variant="chip" color="brand" numberOfLines={1} style={styles.name}>
          {`Latest from ${name}, the host`}
        </Text>
      </View>
      <Text prose variant="strong" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
