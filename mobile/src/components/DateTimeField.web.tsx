// The browser's own date or time input, since the native picker draws nothing there.
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { sizes, typography, useTheme } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField';
import { Field, useFieldStyles } from './Field';

const inputStyle: CSSProperties = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  border: 0,
  outline: 0,
  background: 'none',
  // What react-native-web gives all other text.
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export function DateTimeField({ mode, value, onChange, min, max, ...field }: DateTimeFieldProps) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          !!field.error && fieldStyles.invalid,
        ]}
      >
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          {...{ value, min, max }}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: colors.ink }}
        />
      </View>
    </Field>
  );
}
