// The native half of expo-calendar, with each platform's habits as its Swift and Kotlin source has them.
export interface FakeEvent {
  id: string;
  calendarId: string;
  title: string;
  notes: string;
  location: string;
  startDate: string;
  endDate: string;
  timeZone: string;
  endTimeZone?: string;
  alarms: { relativeOffset: number }[];
}

const mockDefaults = () => ({
  permission: 'undetermined',
  /** What the person answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  calendars: [{ id: '1', allowsModifications: true, isPrimary: true, isVisible: true }],
  events: [] as FakeEvent[],
  lastId: 0,
  /** The name of a native call that fails. */
  failing: '',
  /** A row of another app that Android's side cannot parse. */
  oddRow: null as 'calendar' | 'event' | null,
  /** What the system's own form was opened with. */
  proposed: [] as Partial<FakeEvent>[],
  /** A zone that is newer than the phone's list. */
  unknownZone: 'America/Coyhaique',
});

const mockCalendar = mockDefaults();

function mockNativeCalendar() {
  const ios = require('react-native').Platform.OS === 'ios';
  const phone = mockCalendar;
  const failure = (code: string) => Object.assign(new Error(code), { code });
  const notFound = () => failure(ios ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
  const find = (id?: string) => phone.events.find((event) => event.id === id);
  const permission = async () => ({ granted: phone.permission === 'granted' });

  const guarded = {
    getCalendarsAsync(type: string | null) {
      if (ios && type !== 'event') throw failure('ERR_MISSION_PERMISSIONS');
      if (!ios && phone.oddRow === 'calendar') throw failure('E_CALENDARS_NOT_FOUND');
      return phone.calendars.map((one) => (ios ? { ...one, isVisible: undefined } : one));
    },
    ...(ios && {
      getDefaultCalendarAsync() {
        const found = phone.calendars.find((one) => one.allowsModifications);
        if (!found) throw failure('ERR_DEFAULT_CALENDAR_NOT_FOUND');
        return found;
      },
    }),
    getEventsAsync(from: string, to: string, calendarIds: string[]) {
      if (!ios && phone.oddRow === 'event') throw failure('E_EVENTS_NOT_FOUND');
      return phone.events.filter(
        (one) => calendarIds.includes(one.calendarId) && one.startDate >= from && one.endDate <= to,
      );
    },
    getEventByIdAsync(id: string) {
      if (!find(id)) throw notFound();
      return { ...find(id) };
    },
    saveEventAsync(details: Partial<FakeEvent>) {
      if (ios && details.timeZone === phone.unknownZone) throw failure('ERR_INVALID_TIME_ZONE');
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const unsaid = { alarms: [], timeZone, ...(!ios && { endTimeZone: timeZone }) };
      const fields = { ...unsaid, ...details, ...(ios && { endTimeZone: undefined }) };
      if (!details.id) {
        const id = String((phone.lastId += 1));
        phone.events.push({ ...fields, id } as FakeEvent);
        return id;
      }
      // Android reports success for an event that is gone.
      if (ios && !find(details.id)) throw notFound();
      Object.assign(find(details.id) ?? {}, fields);
      return details.id;
    },
    deleteEventAsync({ id }: { id: string }) {
      if (!ios && !find(id)) throw failure('E_EVENT_NOT_DELETED');
      phone.events = phone.events.filter((event) => event.id !== id);
    },
  };

  const guard = ([name, call]: [string, (...args: never[]) => unknown]) => [
    name,
    async (...args: never[]) => {
      if (phone.permission !== 'granted') throw failure('E_MISSING_PERMISSIONS');
      if (phone.failing === name) throw failure('ERR_UNEXPECTED');
      return call(...args);
    },
  ];

  return {
    ...Object.fromEntries(Object.entries(guarded).map(guard)),
    createEventInCalendarAsync: async (details: FakeEvent) => void phone.proposed.push(details),
    getCalendarPermissionsAsync: permission,
    requestCalendarPermissionsAsync() {
      phone.timesAsked += 1;
      if (phone.permission === 'undetermined') phone.permission = phone.answer;
      return permission();
    },
  };
}

// The library's own JavaScript stays real.
jest.mock('../../../../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
  __esModule: true,
  default: mockNativeCalendar(),
}));

export const phoneCalendar = mockCalendar;

export const reset = () => Object.assign(phoneCalendar, mockDefaults());
