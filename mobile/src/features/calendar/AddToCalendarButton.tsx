// Adds an activity to the calendar in one tap. It shows only while someone could still go.
import { statusAt, type Activity } from '@nearby/core';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, toast } from '@/components';
import { useReader } from '@/device/clock';
import { useLocalSettings } from '@/store/localSettings';
import { addToCalendar } from './addToCalendar';

interface Props {
  activity: Activity;
  style?: StyleProp<ViewStyle>;
}

export function AddToCalendarButton({ activity, style }: Props) {
  const status = useReader(({ now }) => statusAt(activity, now));
  const added = useLocalSettings(({ calendarEventIds }) => activity.id in calendarEventIds);
  const [busy, setBusy] = useState(false);
  if (status !== 'published' || activity.viewer.state === 'removed') return null;

  function add() {
    setBusy(true);
    void addToCalendar(activity)
      .catch(() => toast.retry('It could not be added to your calendar.', add))
      .finally(() => setBusy(false));
  }

  return (
    <Button
      compact
      variant="tinted"
      icon={added ? 'checkmark-circle' : 'calendar-outline'}
      label={added ? 'In calendar' : 'Add to calendar'}
      aria-label={added ? 'In calendar. Add to calendar again' : 'Add to calendar'}
      busy={busy}
      style={style}
      onPress={add}
    />
  );
}
