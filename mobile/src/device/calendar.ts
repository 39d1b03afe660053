// The phone's calendar. Every call but the two on permission needs the permission.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEntry {
  title: string;
  notes: string;
  location: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

export type SavedEntry = Calendar.Event;

/** Android's code, then iOS's. */
const NOT_FOUND = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
const NO_DEFAULT_CALENDAR = ['ERR_DEFAULT_CALENDAR_NOT_FOUND'];
const UNKNOWN_ZONE = ['ERR_INVALID_TIME_ZONE'];
const UNLISTABLE = ['E_CALENDARS_NOT_FOUND', 'E_EVENTS_NOT_FOUND'];

const nullOn = (codes: string[]) => (error: { code?: string }) => {
  if (codes.includes(error.code ?? '')) return null;
  throw error;
};

/**
 * Null where Android's library can list nothing, because of one row of another app: a calendar
 * with a null column, or an event with an empty rule.
 */
export const unlessUnlistable = <Result>(work: Promise<Result>) => work.catch(nullOn(UNLISTABLE));

export const mayUseCalendar = async () => (await Calendar.getCalendarPermissionsAsync()).granted;

export const askForCalendar = async () =>
  (await Calendar.requestCalendarPermissionsAsync()).granted;

/** Only Android has hidden calendars. */
async function usableCalendars() {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter((one) => one.allowsModifications && one.isVisible !== false);
}

/** Android has no default calendar. */
export async function writableCalendarId() {
  if (Platform.OS === 'ios') {
    return (await Calendar.getDefaultCalendarAsync().catch(nullOn(NO_DEFAULT_CALENDAR)))?.id;
  }
  const usable = await usableCalendars();
  return (usable.find((one) => one.isPrimary) ?? usable[0])?.id;
}

/** Null when it has been deleted. Any other failure rejects, or it would lead to a second entry. */
export const readEntry = (id: string) => Calendar.getEventAsync(id).catch(nullOn(NOT_FOUND));

export async function entriesBetween(from: Date, to: Date) {
  const calendarIds = (await usableCalendars()).map(({ id }) => id);
  return calendarIds.length > 0 ? Calendar.getEventsAsync(calendarIds, from, to) : [];
}

/**
 * Without `endTimeZone`, Android ends the entry in the device's zone. iOS refuses a zone that is
 * newer than its own list, and then gets the same instants in the device's.
 */
async function save(
  entry: CalendarEntry,
  write: (details: Partial<SavedEntry>) => Promise<string>,
) {
  const inZone = (timeZone?: string) =>
    write({ ...entry, timeZone, endTimeZone: timeZone, allDay: false });
  return (await inZone(entry.timeZone).catch(nullOn(UNKNOWN_ZONE))) ?? inZone();
}

export const createEntry = (calendarId: string, entry: CalendarEntry) =>
  save(entry, (details) => Calendar.createEventAsync(calendarId, details));

/** Both systems drop the alerts that the person has set, unless an update repeats them. */
export const updateEntry = ({ id, alarms = [] }: SavedEntry, entry: CalendarEntry) =>
  save(entry, (details) => Calendar.updateEventAsync(id, { ...details, alarms }));

export const deleteEntry = ({ id }: SavedEntry) => Calendar.deleteEventAsync(id);

/** The system's own form. Android tells neither whether it was saved, nor under which id. */
export const proposeEntry = (entry: CalendarEntry) =>
  // As a task of its own, it would resolve at once instead of when the person is back.
  Calendar.createEventInCalendarAsync(entry, { startNewActivityTask: false });
