// Whether the activity repeats, with the dates that this leads to.
import {
  formatClock,
  formatFixedDay,
  LIMITS,
  listInWords,
  REPEAT_LABELS,
  REPEATS,
  scheduleFrom,
  startsAfter,
  toWallTime,
} from '@nearby/core';
import { ChipGroup, Field } from '@/components';
import type { HostingForm, StepProps } from '../useHostingForm';

const OPTIONS = [
  { value: 'never', label: 'Never' } as const,
  ...REPEATS.map((value) => ({ value, label: REPEAT_LABELS[value] })),
];
const DATES_SPELLED_OUT = 3;

function whatRepeats({ draft, check, saved, scope, reader }: HostingForm) {
  const { startAt, timezone } = check.start;
  if (saved?.repeat && !draft.repeat) {
    const others = saved.series?.otherDates.map((date) =>
      formatFixedDay(date.startAt, date.timezone),
    );
    const stays = others?.length
      ? ` Still on, unless you cancel: ${listInWords(others, 'and')}.`
      : '';
    return `No more dates will be added.${stays}`;
  }
  if (saved?.repeat && !scope) return 'The other dates stay as they are.';
  if (!draft.repeat || !startAt) return undefined;

  const dates = startsAfter(
    scheduleFrom({ startAt, timezone }, draft.repeat),
    DATES_SPELLED_OUT,
  ).map((next) => {
    const time = toWallTime(next, timezone).slice(11);
    const moved = ` (at ${formatClock(time, reader.uses24Hours)}, as the clocks go forward)`;
    return formatFixedDay(next, timezone) + (time === draft.time ? '' : moved);
  });
  return `Then ${dates.join(', ')} and so on. The next ${LIMITS.series.datesAhead} dates are open at a time.`;
}

export function RepeatField({ form }: StepProps) {
  return (
    <Field label="Repeats" hint={whatRepeats(form)}>
      <ChipGroup
        label="Repeats"
        options={OPTIONS}
        selected={form.draft.repeat ?? 'never'}
        onPress={(repeat) => form.change({ repeat: repeat === 'never' ? null : repeat })}
      />
    </Field>
  );
}
