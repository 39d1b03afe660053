// A labelled text input with its error and, given a `limit`, a counter.
import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { characterCount } from '@nearby/core';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme, type IconName } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';

interface Props extends FieldProps, TextInputProps {
  icon?: IconName;
  /** Counted, not enforced: cutting pasted text would lose it. */
  limit?: number;
  trailing?: ReactNode;
}

export function TextField(props: Props) {
  const { colors } = useTheme();
  const { label, hideLabel, error, hint, icon, limit, trailing, style, ...rest } = props;
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = inSheet ? BottomSheetTextInput : TextInput;
  const counter = limit ? `${characterCount(rest.value ?? '')}/${limit}` : undefined;

  return (
    <Field {...{ label, hideLabel, error, hint, counter }}>
      <View
        style={[fieldStyles.box, focused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.ink}
          maxFontSizeMultiplier={2}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          style={[fieldStyles.input, rest.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A phone's field grows with its text, and would grow on behind the keyboard.
  multiline: { minHeight: 120, maxHeight: 160, paddingVertical: 14, textAlignVertical: 'top' },
});
