// The date, the start and the length, all as clocks at the place will show them.
import {
  addDays,
  couldStartElsewhere,
  dateIn,
  earliestDate,
  formatClock,
  formatNearDay,
  LIMITS,
  quickDates,
} from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Button, ChipGroup } from '@/components';
import { DateTimeField } from '@/components/DateTimeField';
import { space } from '@/theme';
import type { StepProps } from '../useHostingForm';
import { DurationField } from './DurationField';
import { RepeatField } from './RepeatField';
import { EndNotice, OverlapNotice } from './timeNotices';

const USUAL_STARTS = ['07:00', '09:00', '10:00', '12:00', '15:00', '18:00', '19:00', '20:00'];

export function TimeStep({ form }: StepProps) {
  const { draft, check, reader, change } = form;
  const { date, time } = draft;
  const { timezone, choices } = check.start;
  const today = dateIn(reader.now, timezone);
  // A complete time is judged at once; a missing part only after Next.
  const error = (date && time ? form.problems : form.errors).startAt;
  const clock = formatClock(time, reader.uses24Hours);

  return (
    <>
      <View style={styles.withChips}>
        <DateTimeField
          mode="date"
          label="Date"
          value={date}
          onChange={(day) => change({ date: day })}
          min={draft.timezone ? today : earliestDate(reader.now)}
          max={addDays(today, 366 * LIMITS.startAheadYears)}
          openAt={today}
          error={date ? undefined : error}
        />
        <ChipGroup
          label="Day"
          options={quickDates(today).map((value) => ({
            value,
            label: formatNearDay(value, today),
          }))}
          selected={date}
          onPress={(day) => change({ date: day })}
        />
      </View>
      <View style={styles.withChips}>
        <DateTimeField
          mode="time"
          label="Starts"
          value={time}
          onChange={(start) => change({ time: start })}
          openAt="18:00"
          hint={`At least ${LIMITS.startLeadMin} minutes from now, so that people can join.`}
          error={date ? error : undefined}
        />
        <ChipGroup
          label="Usual times"
          options={USUAL_STARTS.map((value) => ({
            value,
            label: formatClock(value, reader.uses24Hours),
          }))}
          selected={time}
          onPress={(start) => change({ time: start })}
        />
      </View>
      {choices.length > 0 && (
        <ChipGroup
          label={`Which ${clock}`}
          options={choices.map((value, index) => ({
            value,
            label: index
              ? `Second ${clock}, after the change`
              : `First ${clock}, before the change`,
          }))}
          selected={check.start.startAt}
          onPress={(startAt) => change({ chosenStart: { startAt, timezone } })}
        />
      )}
      {error && couldStartElsewhere(draft, reader.now) && (
        <Button
          label="It is in another time zone"
          icon="globe-outline"
          variant="tinted"
          compact
          onPress={() => form.skipTo('place')}
        />
      )}
      <RepeatField form={form} />
      <DurationField form={form} />
      <EndNotice form={form} />
      <OverlapNotice form={form} />
    </>
  );
}

const styles = StyleSheet.create({ withChips: { gap: space.xs } });
