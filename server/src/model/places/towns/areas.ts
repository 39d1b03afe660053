// A town's region and country, and the words by which people name them.
import { foldForSearch } from '@nearby/core';
import { nameForms, wordsOf } from '../words';
import type { Area } from './townIndex';

const WIDELY_USED_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it'];

/** What neither the codes, the initials nor the start of the name would find. */
const NICKNAMES: Record<string, string> = {
  AE: 'uae',
  CZ: 'czech republic',
  GB: 'uk great britain',
  NL: 'the holland',
  TR: 'turkey',
  US: 'usa of america',
  'AU.04': 'qld',
  'AU.06': 'tas',
  'AU.07': 'vic',
  'CA.01': 'ab',
  'CA.03': 'mb',
  'CA.05': 'nl',
  'CA.08': 'on',
  'CA.09': 'pe',
  'CA.10': 'qc',
  'CA.11': 'sk',
  'CA.12': 'yt',
  'DE.02': 'bayern',
  'DE.05': 'hessen',
  'DE.06': 'niedersachsen',
  'DE.07': 'nordrhein westfalen',
  'DE.13': 'sachsen',
};

const countryName = (code: string, language: string) =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code) ?? code;

function describeCountry(code: string) {
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  const names = [...WIDELY_USED_LANGUAGES, language].map((tongue) => countryName(code, tongue));
  return {
    name: countryName(code, 'en'),
    names: nameForms(names),
    words: nameForms([...names, code, NICKNAMES[code] ?? '']).flatMap(wordsOf),
  };
}

function regionWords(name: string, code: string, nickname = '') {
  const words = wordsOf(foldForSearch(name));
  const initials = words.filter(({ length }) => length > 2).map((word) => word.charAt(0));
  return [
    ...words,
    ...wordsOf(nickname),
    ...(/^[A-Z]+$/.test(code) ? [code.toLowerCase()] : []),
    ...(initials.length > 1 ? [initials.join('')] : []),
  ];
}

/** Numbers each area on first sight. */
export function areaRegister(regionNames: Map<string, string>) {
  const areas: Area[] = [];
  const ids = new Map<string, number>();
  const countries = new Map<string, ReturnType<typeof describeCountry>>();

  function idOf(countryCode: string, regionCode: string): number {
    const key = `${countryCode}.${regionCode}`;
    const known = ids.get(key);
    if (known !== undefined) return known;
    const country = countries.get(countryCode) ?? describeCountry(countryCode);
    countries.set(countryCode, country);
    const region = regionNames.get(key);
    const words = [...regionWords(region ?? '', regionCode, NICKNAMES[key]), ...country.words];
    ids.set(key, areas.length);
    areas.push({
      region: region ?? null,
      country: country.name,
      words: [...new Set(words)],
      names: [...nameForms([region ?? '']), ...country.names],
    });
    return areas.length - 1;
  }

  return { areas, idOf };
}
