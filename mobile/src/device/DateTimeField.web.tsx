// The browser's own date or time input, since the native picker draws nothing there.
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { Field, fieldStyles } from '@/components/Field';
import { colors, sizes, typography } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField';

const inputStyle: CSSProperties = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
  fontFamily: 'system-ui, sans-serif',
};

export function DateTimeField({ mode, value, onChange, min, max, ...field }: DateTimeFieldProps) {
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
          style={inputStyle}
        />
      </View>
    </Field>
  );
}
