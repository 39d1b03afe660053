// The countries of the picker. Hermes has no Intl.DisplayNames, so the names are from Unicode CLDR.
import { getLocales } from 'expo-localization';
import { getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import names from './countryNames.json';

const OTHER_NAMES: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export const describeCountry = (code: CountryCode) => ({
  code,
  name: names[code],
  dialCode: `+${getCountryCallingCode(code)}`,
  flag: String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  ),
  keywords: `${code} ${OTHER_NAMES[code] ?? ''}`,
});

export const COUNTRIES = Object.keys(names)
  .filter((code) => isSupportedCountry(code))
  .map(describeCountry);

export const deviceCountry = (): CountryCode =>
  getLocales()
    .map((locale) => locale.regionCode ?? '')
    .find((code) => isSupportedCountry(code)) ?? 'US';
