// Morning, Afternoon and Evening. With none chosen, every time is meant.
import { TIME_OF_DAY_LABELS, TIMES_OF_DAY, type TimeOfDay } from '@nearby/core';
import { Chip, toggled } from '@/components';
import { ChoiceRow } from './ChoiceRow';

const ICONS = { morning: 'partly-sunny', afternoon: 'sunny', evening: 'moon' } as const;

interface Props {
  value: TimeOfDay[];
  onChange: (change: { timesOfDay: TimeOfDay[] }) => void;
}

export function TimesOfDay({ value, onChange }: Props) {
  return (
    <ChoiceRow role="group" label="Time of day" values={TIMES_OF_DAY} inView={value.at(-1)}>
      {(part) => (
        <Chip
          icon={ICONS[part]}
          label={TIME_OF_DAY_LABELS[part]}
          selected={value.includes(part)}
          onPress={() => onChange({ timesOfDay: toggled(value, part) })}
        />
      )}
    </ChoiceRow>
  );
}
