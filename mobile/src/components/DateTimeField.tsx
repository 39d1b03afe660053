// A date ("YYYY-MM-DD") or a time ("HH:mm") from the system's picker. Never an instant.
import { formatClock, formatLongDate } from '@nearby/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useReader, useToday } from '@/device/clock';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Dates only. Without a `min`, Android's picker stops at 1970. */
  min?: string;
  max?: string;
  /** Where the picker opens while the value is empty. */
  openAt?: string;
  /** For dates that are decades away: the year is chosen first. */
  yearFirst?: boolean;
}

// The picker runs in UTC. In the phone's zone it would use a date's own offset, and Hermes today's.
const MODES = {
  date: {
    icon: 'calendar-outline',
    toPicker: (date: string) => new Date(`${date}T12:00Z`),
    fromPicker: (picked: Date) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: 'time-outline',
    toPicker: (time: string) => new Date(`2000-01-01T${time}Z`),
    fromPicker: (picked: Date) => picked.toISOString().slice(11, 16),
  },
} as const;

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, value, onChange, min, max, openAt, yearFirst, ...field } = props;
  const { uses24Hours } = useReader();
  const today = useToday();
  const [expanded, setExpanded] = useState(false);
  const { icon, toPicker, fromPicker } = MODES[mode];
  const shown = value || openAt || (mode === 'date' ? today : '12:00');

  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: toPicker(shown),
    minimumDate: min ? new Date(`${min}T00:00Z`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59Z`) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(fromPicker(picked)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setExpanded(!expanded);
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: uses24Hours,
      startOnYearSelection: yearFirst,
    });
  }

  function done() {
    onChange(shown);
    setExpanded(false);
  }

  const inWords = () =>
    mode === 'date' ? formatLongDate(value, today) : formatClock(value, uses24Hours);

  return (
    <View>
      <SelectField
        {...field}
        icon={icon}
        value={value ? inWords() : undefined}
        placeholder={`Choose a ${mode}`}
        onPress={open}
      />
      {expanded && (
        <>
          <DateTimePicker
            {...picker}
            testID={`${mode}-picker`}
            display="spinner"
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" variant="tinted" compact onPress={done} />
        </>
      )}
    </View>
  );
}
