// Addresses as lines of text, in parts between commas.
import { cleanLine, foldForSearch } from './text';

const NUMBER_FIRST =
  /^(rue|avenue|boulevard|quai|place|all[ée]e|chemin|impasse|route) |\s(street|road|avenue|lane|drive|way|place|square|boulevard|court|terrace|close)( \w+)?$/i;

/** English and French put the number first; most other languages put it last. */
export const streetLine = (street: string, number: string) =>
  NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;

export const addressParts = (text: string) =>
  text
    .split(/[,;、，\n]/)
    .map(cleanLine)
    .filter(Boolean);

/** One line that says no part twice: "Madrid" and "Madrid, Spain" give "Madrid, Spain". */
export function joinAddress(...texts: (string | null | undefined)[]) {
  const parts: string[] = [];
  for (const text of texts) {
    const said = parts.map(foldForSearch);
    parts.push(...addressParts(text ?? '').filter((part) => !said.includes(foldForSearch(part))));
  }
  return parts.join(', ');
}

/** What an address adds to the name that is shown above it. */
export const afterName = (placeName: string, address: string) =>
  addressParts(joinAddress(placeName, address)).slice(addressParts(placeName).length).join(', ');

/** A published place as its host wrote it, less a name that only begins the address. */
export function placeLine({ placeName, address }: { placeName: string; address: string }) {
  const repeats = `${address},`.startsWith(`${placeName},`);
  return [!repeats && placeName, address].filter(Boolean).join(', ');
}
