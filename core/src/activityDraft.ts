// An activity as its host fills it in, and the check that turns it into what the server takes.
import { activityFieldsSchema, type Activity, type ActivityFields } from './contract/activities';
import { fieldMessages } from './contract/common';
import { NO_PLACE, placeOf, strayedKm, type DraftPlace } from './draftPlace';
import { resolveStart, type DraftStart } from './draftStart';
import { changedFields, editRefusal, type EditableField } from './edits';
import { datesDue, scheduleFrom } from './series';
import type { Reader } from './timeWords';
import { dateIn, toWallTime, type Instant } from './zonedTime';

/** Fields that a draft holds in another form. */
type Unfinished = 'category' | 'startAt' | 'durationMin' | 'lat' | 'lon' | 'spots';

export interface ActivityDraft extends DraftStart, DraftPlace, Omit<ActivityFields, Unfinished> {
  category: ActivityFields['category'] | null;
  /** Null while what is typed is not a number. */
  durationMin: number | null;
  spots: number | null;
}

export type DraftProblems = Partial<Record<EditableField, string>>;

export const EMPTY_DRAFT: ActivityDraft = {
  ...NO_PLACE,
  category: null,
  title: '',
  description: '',
  date: '',
  time: '',
  chosenStart: null,
  durationMin: 120,
  repeat: null,
  spots: 4,
  approval: false,
  ageGroups: [],
  genders: [],
  languages: [],
  photoUrl: null,
};

export function draftOf(activity: Activity): ActivityDraft {
  const { category, title, description, startAt, timezone, durationMin, repeat, spots } = activity;
  const { ageGroups, genders, languages, photoUrl, approval } = activity;
  const [date = '', time = ''] = toWallTime(startAt, timezone).split('T');
  return {
    ...{ category, title, description, date, time, durationMin, repeat, spots },
    ...{ ageGroups, genders, languages, photoUrl, approval },
    ...placeOf(activity),
    chosenStart: { startAt, timezone },
  };
}

/** The same weekday a week on, or in the first week after that which is not too late. */
export function draftToRepeat(activity: Activity, now: Instant): ActivityDraft {
  const [next] = datesDue(scheduleFrom(activity, 'weekly'), [], now);
  const date = next ? dateIn(next.startAt, activity.timezone) : '';
  return { ...draftOf(activity), date, chosenStart: null };
}

function pointProblem(draft: DraftPlace) {
  const { point, middleOf } = draft;
  if (!point) return 'Choose where you meet.';
  if (middleOf) return `That is only the middle of ${middleOf}. Set the exact meeting point.`;
  return strayedKm(draft) === null ? undefined : 'The pin has moved. Check the name and address.';
}

/** `saved` is the activity being edited. `fields` is there when nothing is wrong. */
export function checkDraft(draft: ActivityDraft, reader: Reader, saved?: Activity) {
  const start = resolveStart(draft, reader, saved?.startAt);
  const parsed = activityFieldsSchema.safeParse({
    ...draft,
    ...draft.point,
    startAt: start.startAt,
  });
  const problems: DraftProblems = fieldMessages(parsed.error?.issues ?? []);

  if (!draft.category) problems.category = 'Choose a category.';
  if (start.problem) problems.startAt = start.problem;
  const noPoint = pointProblem(draft);
  // Offline, the host goes on: the look-up brings the zone and any missing name before Publish.
  const isOpen = noPoint !== undefined || !draft.timezone;
  if (isOpen) Object.assign(problems, { lat: noPoint, lon: undefined, placeName: undefined });
  const refusal = saved && editRefusal(saved, { spots: draft.spots ?? undefined }, reader.now);
  if (refusal?.code === 'spots_taken') problems.spots ??= `${refusal.message}.`;
  const fields = isOpen || Object.values(problems).some(Boolean) ? undefined : parsed.data;
  return { start, problems, fields };
}

export type DraftCheck = ReturnType<typeof checkDraft>;

/** Only what changed. A point is sent whole. */
export function editBetween(
  saved: ActivityFields,
  fields: ActivityFields,
): Partial<ActivityFields> {
  const changed = changedFields(saved, fields);
  if (changed.includes('lat') || changed.includes('lon')) changed.push('lat', 'lon');
  return Object.fromEntries(changed.map((field) => [field, fields[field]]));
}
