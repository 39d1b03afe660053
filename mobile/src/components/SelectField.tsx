// A field that shows a value and opens a picker.
import { StyleSheet } from 'react-native';
import type { IconName } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  icon?: IconName;
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

export function SelectField({ icon, value, placeholder, onPress, ...field }: Props) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, !!field.error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text variant="input" color={value ? 'ink' : 'placeholder'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
