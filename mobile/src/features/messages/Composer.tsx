// The field and its Send button.
import { characterCount, LIMITS } from '@nearby/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon, TextField, Touchable } from '@/components';
import { radii, shadows, sizes, space, useTheme } from '@/theme';
import { useOutbox } from './outbox';
import type { Sending } from './useSending';

const { max } = LIMITS.message;
const COUNTED_FROM = 0.8 * max;

export function Composer({ sending }: { sending: Sending }) {
  const { gradients } = useTheme();
  const text = useOutbox(({ drafts }) => drafts[sending.activityId]) ?? '';
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          multiline
          hideLabel
          label="Message"
          placeholder="Write to the group"
          value={text}
          error={sending.refusal}
          limit={characterCount(text) >= COUNTED_FROM ? max : undefined}
          onChangeText={sending.type}
          style={styles.input}
        />
      </View>
      <Touchable haptic aria-label="Send" onPress={sending.sendDraft}>
        <LinearGradient {...gradients.button} style={styles.send}>
          <Icon name="arrow-up" size={24} color="white" />
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  field: { flex: 1 },
  input: { minHeight: sizes.control - 2, maxHeight: 120 },
  send: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    ...shadows.button,
  },
});
