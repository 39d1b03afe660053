// A date ("YYYY-MM-DD") or a time ("HH:mm") from the system's picker. Never an instant.
import { formatClock, formatLongDate } from '@nearby/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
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

// The picker works in the device's zone: noon exists on every date, and every time on this one.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    local: (date: string) => `${date}T12:00`,
  },
  time: { icon: 'time-outline', pattern: 'HH:mm', local: (time: string) => `2019-01-16T${time}` },
} as const;

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, value, onChange, min, max, openAt, yearFirst, ...field } = props;
  const { uses24Hours } = useReader();
  const today = useToday();
  const [expanded, setExpanded] = useState(false);
  const { icon, pattern, local } = MODES[mode];
  const shown = value || openAt || (mode === 'date' ? today : '12:00');

  const picker = {
    mode,
    value: parseISO(local(shown)),
    minimumDate: min ? parseISO(`${min}T00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, pattern)),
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
