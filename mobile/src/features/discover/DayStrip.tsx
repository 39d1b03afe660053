// The next two weeks as a row of tiles that scrolls sideways.
import { formatLongDate, formatShortDate } from '@nearby/core';
import { Text, Touchable } from '@/components';
import type { When } from '@/store/searchChoices';
import { makeStyles, radii, sizes, space } from '@/theme';
import { ChoiceRow } from './ChoiceRow';
import { choicesOfDay, datesOf } from './days';

function tileWords(when: When, today: string) {
  if (when === 'any') return { above: 'Any', below: 'day', spoken: 'Any day' };
  if (when === 'weekend') return { above: 'This', below: 'weekend', spoken: 'This weekend' };
  const [date = today] = datesOf(when, today);
  const [weekday, below] = formatShortDate(date, today).split(' ');
  if (when === 'today') return { above: 'Today', below, spoken: 'Today' };
  const spoken = formatLongDate(date, today);
  return { above: weekday, below, spoken: when === 'tomorrow' ? `Tomorrow, ${spoken}` : spoken };
}

interface Props {
  today: string;
  value: When;
  onChange: (when: When) => void;
}

export function DayStrip({ today, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <ChoiceRow role="radiogroup" label="Day" values={choicesOfDay(today)} inView={value}>
      {(when) => {
        const { above, below, spoken } = tileWords(when, today);
        const isOn = when === value;
        return (
          <Touchable
            haptic
            role="radio"
            aria-checked={isOn}
            aria-label={spoken}
            onPress={() => onChange(when)}
            style={[styles.tile, isOn && styles.chosen]}
          >
            <Text variant="label" color={isOn ? 'white' : 'muted'} maxFontSizeMultiplier={1.3}>
              {above}
            </Text>
            <Text variant="strong" color={isOn ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
              {below}
            </Text>
          </Touchable>
        );
      }}
    </ChoiceRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minWidth: 48,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.icon,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.crimson, borderColor: colors.crimson },
}));
