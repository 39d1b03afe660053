// What every form field shares: its label, its box and the error or hint beneath it.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { makeStyles, radii, sizes, space, typography } from '@/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading already asks the question. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
}

interface Props extends FieldProps {
  counter?: string;
  children: ReactNode;
}

export function Field({ label, hideLabel, error, hint, counter, children }: Props) {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="chip">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <View style={styles.note}>
            {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
          </View>
          {counter && <Text variant="caption">{counter}</Text>}
        </View>
      )}
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger },
  // The box shows the focus, so the browser's own outline is turned off.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: 'row', gap: space.sm },
  note: { flex: 1 },
});
