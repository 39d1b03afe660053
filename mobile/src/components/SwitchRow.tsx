// A row that turns something on or off.
import { Switch } from 'react-native';
import { useTheme, type IconName } from '@/theme';
import { Row } from './Row';

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  // `activeThumbColor` is the web's, where the thumb would be teal.
  const switchColors = {
    trackColor: { false: colors.placeholder, true: colors.rose },
    thumbColor: colors.white,
    activeThumbColor: colors.white,
  };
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
          {...switchColors}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
