// Adds venues, streets and house numbers to the index. Adding the same ones again changes nothing.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addressParts, cleanLine, foldForSearch, joinAddress, LIMITS } from '@nearby/core';
import type { Point } from '@nearby/core';
import type { Context } from '../../context';
import { holdLock } from '../../../platform/db/locks';
import { timezoneAt } from '../timezone';
import { surroundingsOf } from '../towns/describe';
import { loadTowns } from '../towns/indexFile';
import type { TownIndex } from '../towns/townIndex';
import { nameForms, wordsOf } from '../words';
import { finishImport, type PlacePart, refreshStatistics, upsertParts } from './placeQueries';
import { cellsOf, encodeShape, lengthKm, middleOf, type Shape } from './shapes';
import { termList, termsOf } from './terms';

export interface NewPlace {
  /** Stays the same from one import to the next. */
  id: string;
  kind: PlacePart['place']['kind'];
  name: string;
  otherNames?: string[];
  /** "pitch", "soccer". A place that has only these for a name is found by them alone. */
  kinds?: string[];
  isUnnamed?: boolean;
  /** Where the map has none, the town is looked up, as region and country are. */
  postcode?: string;
  postTown?: string;
  /** A venue's street and number. */
  street?: string;
  houseNumber?: string;
  /** From -1 (a bus stop) through 0 to 1.5 (a world-famous sight). */
  fame?: number;
  at: Point | Shape;
}

/** Small enough that requests are served between batches, also on the embedded database. */
const BATCH_SIZE = 200;
/** As prominent as a town of some 4,000 people. */
const PROMINENCE = { venue: 3.6, street: 3.7, address: 3.7 };
const NOTABLE_FAME = 0.5;

const fitted = (text: string, { max }: { max: number }) =>
  [...cleanLine(text)].slice(0, max).join('');

function partOf(towns: TownIndex, importId: string, given: NewPlace): PlacePart {
  const { kind, at, fame = 0, street = '', postcode = '', postTown } = given;
  const shape = 'lines' in at ? at : { lines: [[at]], isArea: false };
  const point = middleOf(shape);
  const timezone = timezoneAt(point);
  const around = surroundingsOf(towns, point, timezone);
  const name = fitted(given.name, LIMITS.placeName);
  const forms = given.isUnnamed ? [] : nameForms([name, ...(given.otherNames ?? [])]);
  const kindWords = [...new Set(wordsOf(foldForSearch(given.kinds?.join(' ') ?? '')))];
  const houseNumber = kind === 'address' ? foldForSearch(given.houseNumber ?? '') : undefined;
  // The ways of a street, or the entrances of a house, are one place in each town.
  const area = `${around?.key ?? given.id}${postcode}`;
  const id = kind === 'venue' ? given.id : `${kind}/${area}/${forms[0]}`;
  const lookedUp = kind === 'street' || postcode ? around?.city.address : around?.address;
  const parts = addressParts(lookedUp ?? '');
  const [town = '', ...beyond] = postTown ? [postTown, parts.at(-1)] : parts;
  const address = joinAddress(kind === 'venue' ? street : name, `${postcode} ${town}`, ...beyond);
  const notable = fame >= NOTABLE_FAME;
  return {
    place: {
      id,
      kind,
      name,
      address: fitted(address || name, LIMITS.address),
      town: around?.city.placeName ?? null,
      timezone,
      ...point,
      prominence: PROMINENCE[kind] + fame,
      nameForms: forms.join('|'),
      kindWords: kindWords.join(' '),
      terms: termsOf({ forms, kindWords, street, point, houseNumber, notable }),
      importId,
      partKm: lengthKm(shape),
    },
    shape: {
      id: `${kind}/${given.id}`,
      placeId: id,
      shape: encodeShape(shape),
      cells: termList(cellsOf(shape, point)),
    },
  };
}

/** Answers how many places of each kind there were, once their parts are merged. */
export async function addPlaces(
  { database, settings }: Pick<Context, 'database' | 'settings'>,
  places: Iterable<NewPlace> | AsyncIterable<NewPlace>,
) {
  const importId = randomUUID();
  let batch: PlacePart[] = [];
  let batchesSaved = 0;
  async function saveBatch() {
    await database.transact(async ({ db }) => {
      await holdLock(db, 'places');
      await upsertParts(db, batch);
    });
    batch = [];
    // Plans made for an empty table would read all of it, so they are renewed each time it doubles.
    if (Number.isInteger(Math.log2((batchesSaved += 1)))) await refreshStatistics(database.db);
    await nextTurn();
  }
  for await (const place of places) {
    batch.push(partOf(await loadTowns(settings), importId, place));
    if (batch.length === BATCH_SIZE) await saveBatch();
  }
  await saveBatch();
  return finishImport(database.db, importId);
}
