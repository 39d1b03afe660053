// The phone's language, region and clock style.
const DEFAULTS = {
  languageCode: 'en',
  regionCode: 'US',
  uses24hourClock: true,
  measurementSystem: 'metric',
};
const mockLocale = { ...DEFAULTS };

jest.mock('expo-localization', () => ({
  getLocales: () => [mockLocale],
  getCalendars: () => [mockLocale],
}));

export const locale = mockLocale;

export const reset = () => Object.assign(locale, DEFAULTS);
