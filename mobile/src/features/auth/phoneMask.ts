// The phone field's mask. It is built from what was typed, so it has room for every digit.
import { cleanPhone, digitsOnly } from '@nearby/core';
import { AsYouType, type CountryCode } from 'libphonenumber-js/max';
import type { MaskArray } from 'react-native-mask-input';

/** ASCII digits, after a + if one came before them. */
export const dialled = (text: string) =>
  (/^\D*\+/.test(cleanPhone(text)) ? '+' : '') + digitsOnly(text);

function formatAsTyped(text: string, country: CountryCode) {
  const formatter = new AsYouType(country);
  return { formatted: formatter.input(dialled(text)), formatter };
}

export function phoneMask(text: string, country: CountryCode): MaskArray {
  const { formatted } = formatAsTyped(text, country);
  // Some national formats rewrite digits; what was typed matters more than its spacing.
  const layout = digitsOnly(formatted) === digitsOnly(text) ? formatted : dialled(text);
  return [...layout].map((character) => (/\d/.test(character) ? /\d/ : character));
}

/** A typed + or exit code overrides the chosen country. */
export function countryOf(text: string, chosen: CountryCode) {
  const { formatter } = formatAsTyped(text, chosen);
  return (formatter.isInternational() && formatter.getCountry()) || chosen;
}
