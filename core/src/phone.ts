// Reads a phone number as people type it, and accepts it only if it can receive an SMS.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import { toAsciiDigits } from './text';

export type PhoneReading = { ok: true; e164: string } | { ok: false; message: string };

const refuse = (message: string): PhoneReading => ({ ok: false, message });

export const cleanPhone = (typed: string) =>
  toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

function whyInvalid(number: string, country: CountryCode | undefined) {
  switch (validatePhoneNumberLength(number, country)) {
    case 'TOO_SHORT':
      return 'That number is too short. Include the area code.';
    case 'TOO_LONG':
      return 'That number is too long. Check the digits and the country.';
    case 'INVALID_COUNTRY':
      return 'Choose a country, or start the number with + and its country code.';
    default:
      return 'That is not a valid mobile number. Check the digits and the country.';
  }
}

/** A typed + or exit code overrides `region`. */
export function readPhone(typed: string, region?: string): PhoneReading {
  const cleaned = cleanPhone(typed);
  if (!/\d/.test(cleaned)) return refuse('Enter your phone number.');

  const regionCode = region?.trim().toUpperCase() ?? '';
  const country = isSupportedCountry(regionCode) ? regionCode : undefined;
  const number = parsePhoneNumberFromString(cleaned, country);
  if (!number?.isValid()) return refuse(whyInvalid(cleaned, country));

  const type = number.getType();
  if (type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE')
    return { ok: true, e164: number.number };
  if (type !== 'FIXED_LINE') return refuse('That is not a mobile number, so it cannot get a code.');
  const hint =
    number.country === 'AR'
      ? 'A mobile number needs its 15 after the area code, or 9 after +54.'
      : 'Enter a mobile number.';
  return refuse(`That reads as a landline, which cannot get a code. ${hint}`);
}
