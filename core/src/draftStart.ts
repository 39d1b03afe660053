// Turns the date and time that a host picked into an instant: they are wall time at the place.
import { startProblem } from './lifecycle';
import { HOUR_MS } from './limits';
import { formatClock, zoneName, type Reader } from './timeWords';
import { addDays, instantsAt, toMs, toWallTime, type Instant } from './zonedTime';

export interface DraftStart {
  /** "YYYY-MM-DD" and "HH:mm", empty until picked. */
  date: string;
  time: string;
  /** The place's zone. Until it is known the device's stands in. */
  timezone: string | null;
  /** Which occurrence of a repeated time was chosen, or the exact start that is being edited. */
  chosenStart: { startAt: string; timezone: string } | null;
}

export interface ResolvedStart {
  timezone: string;
  /** Both occurrences of a repeated time, else none. */
  choices: string[];
  startAt?: string;
  problem?: string;
}

/** The wall time read as UTC; NaN while it is incomplete. */
const asUtc = ({ date, time }: DraftStart) =>
  /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(`${date}T${time}`) ? Date.parse(`${date}T${time}:00Z`) : NaN;

/** A choice made for one zone says nothing about a repeated time in another. */
function stillChosen({ date, time, chosenStart }: DraftStart, timezone: string, repeated: boolean) {
  if (!chosenStart || (repeated && chosenStart.timezone !== timezone)) return undefined;
  const { startAt } = chosenStart;
  return toWallTime(startAt, timezone) === `${date}T${time}` ? startAt : undefined;
}

/** `savedStart` is the start of the activity being edited, to which the 30-minute rule is not applied. */
export function resolveStart(
  draft: DraftStart,
  reader: Reader,
  savedStart?: Instant,
): ResolvedStart {
  const timezone = draft.timezone ?? reader.timeZone;
  const refuse = (problem: string, choices: string[] = []) => ({ timezone, choices, problem });
  if (Number.isNaN(asUtc(draft))) {
    return refuse(draft.date && !draft.time ? 'Choose the start time.' : 'Choose the date.');
  }

  const instants = instantsAt(`${draft.date}T${draft.time}`, timezone);
  const found = instants.map((instant) => instant.toISOString());
  const choices = found.length > 1 ? found : [];
  const clock = `${formatClock(draft.time, reader.uses24Hours)} ${zoneName(timezone)}`;
  if (found.length === 0) {
    return refuse(`${clock} does not exist on that day: the clocks go forward. Pick another time.`);
  }

  const repeated = choices.length > 0;
  const startAt = stillChosen(draft, timezone, repeated) ?? (repeated ? undefined : found[0]);
  if (!startAt) {
    return refuse(
      `${clock} comes twice on that day: the clocks go back. Choose which one.`,
      choices,
    );
  }
  const unchanged = savedStart !== undefined && toMs(savedStart) === toMs(startAt);
  const problem = unchanged ? null : startProblem(startAt, reader.now);
  return problem ? refuse(problem, choices) : { timezone, choices, startAt };
}

/** The clocks of the last inhabited zone are this far behind UTC. */
const LATEST_ZONE_MS = 11 * HOUR_MS;

/** Whether the time, before the place is known, could still be a valid start somewhere. */
export const couldStartElsewhere = (draft: DraftStart, now: Instant) =>
  draft.timezone === null &&
  !Number.isNaN(asUtc(draft)) &&
  startProblem(asUtc(draft) + LATEST_ZONE_MS, now) === null;

/** The first date that has not yet ended everywhere. */
export const earliestDate = (now: Instant) =>
  new Date(toMs(now) - LATEST_ZONE_MS).toISOString().slice(0, 10);

/** Today and the six days after it. */
export const quickDates = (today: string) =>
  Array.from({ length: 7 }, (_, days) => addDays(today, days));
