// Turns what a host typed into a name and an address, with every word that the index lacks.
import { addressParts, joinAddress, streetLine } from './address';
import type { Place } from './contract/places';
import { cleanLine, foldForSearch } from './text';

export interface PlaceWords {
  placeName: string;
  address: string;
  /** A house address, or words that speak of a home. */
  isHome: boolean;
}

/** As in "nº 12", "No. 12" and "д. 7". */
const NUMBER_MARK = String.raw`(?:n[. ]?[º°o]|nr|№|#|д|дом)[.:]? ?`;
const NUMBER = String.raw`(?:${NUMBER_MARK})?\d+(?:[-/]\d+)?[ /]?(?:bis|ter|[a-zа-я])?`;
const HOUSE_NUMBER = new RegExp(`^${NUMBER}$`, 'i');
const NUMBERED = new RegExp(`^${NUMBER} | ${NUMBER}(?: |$)`, 'i');

// These two are matched against folded text between commas.
const FLAT =
  /(^| )(flat|apt|apto|apartment|floor|stock|og|etage|andar|piso|esq|dto|wohnung|кв)( |\d|$)|^\d+o( [a-z])?$/;
const HOME = /\b(home|(my|our|s) (place|house|garden)|(mi|minha) casa|chez (moi|nous)|bei mir)\b/;

const numbersIn = (text: string): string[] => foldForSearch(text).match(/\d+/g) ?? [];
const hasNumber = (text: string) => numbersIn(text).length > 0;
const isFlat = (part: string) => hasNumber(part) && FLAT.test(foldForSearch(part));
const speaksOfHome = (text: string) =>
  addressParts(text)
    .map(foldForSearch)
    .some((part) => FLAT.test(part) || HOME.test(part));

/** "Café Aurora, Rua Nova 12" is a name and an address. "Rua Nova 12" is both. */
export function typedWords(typed: string, town = ''): PlaceWords {
  const parts = addressParts(typed).reduce<string[]>((joined, part) => {
    // Spanish and Italian put a comma before the number, and French one after it.
    const last = joined.at(-1) ?? '';
    const hasHouse = joined.slice(0, -1).some((earlier) => hasNumber(earlier) && !isFlat(earlier));
    const belongs = HOUSE_NUMBER.test(last)
      ? !hasHouse
      : HOUSE_NUMBER.test(part) && !hasNumber(last);
    return belongs ? [...joined.slice(0, -1), `${last} ${part}`.trim()] : [...joined, part];
  }, []);
  const placeName = parts.find((part) => !isFlat(part)) ?? parts[0] ?? '';
  const rest = parts.filter((part) => part !== placeName);
  const isHouse = NUMBERED.test(foldForSearch(placeName));
  return {
    placeName,
    address: joinAddress(...(!isHouse && rest.some(hasNumber) ? rest : parts), town),
    isHome: isHouse || speaksOfHome(typed),
  };
}

type Found = Pick<Place, 'kind' | 'placeName' | 'address' | 'unmatched'>;

/** The words for a search result, which `typed` found. */
export function foundWords(place: Found, typed = ''): PlaceWords {
  const { kind, placeName, address, unmatched = '' } = place;
  if (kind === 'venue') {
    return { placeName, address: joinAddress(unmatched, address), isHome: false };
  }
  const [, ...beyond] = addressParts(address);
  // Search passes over a postcode that it does not know. Whoever typed one gave a whole address.
  const known = numbersIn(`${unmatched} ${address}`);
  if (numbersIn(typed).some((number) => !known.includes(number))) {
    return typedWords(typed, beyond.at(-1));
  }
  if (kind === 'town') return typedWords(unmatched, address);

  const extra = addressParts(unmatched);
  const [first = ''] = extra;
  const name = !hasNumber(first) && cleanLine(typed).startsWith(first) ? extra.shift() : undefined;
  const number = kind === 'street' ? extra.find((part) => HOUSE_NUMBER.test(part)) : undefined;
  const line = number ? streetLine(placeName, number) : placeName;
  const town = address.startsWith(placeName) ? address.slice(placeName.length) : address;
  return {
    placeName: name ?? line,
    address: joinAddress(line, ...extra.filter((part) => part !== number), town),
    isHome: (!name && (kind === 'address' || extra.some(hasNumber))) || speaksOfHome(unmatched),
  };
}

/** Whether a public text gives away the street and number of a private address. */
export function quotesAddress(text: string, address: string) {
  const street = addressParts(address).find((part) => hasNumber(part) && !isFlat(part));
  return street !== undefined && foldForSearch(text).includes(foldForSearch(street));
}
