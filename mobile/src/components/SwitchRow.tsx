// A row that turns something on or off.
import { Switch } from 'react-native';
import { colors, type IconName } from '@/theme';
import { Row } from './Row';

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// `activeThumbColor` is the web's, where the thumb would be teal.
const SWITCH_COLORS = {
  trackColor: { false: colors.placeholder, true: colors.crimson },
  thumbColor: colors.white,
  activeThumbColor: colors.white,
};

export function SwitchRow({ value, onChange, ...row }: Props) {
  // The whole row takes a tap; screen readers and keyboards get the switch alone.
  return (
    <Row
      {...row}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        // On phones a Switch drops `aria-label`.
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          {...SWITCH_COLORS}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
