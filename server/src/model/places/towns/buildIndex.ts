// Turns the GeoNames list into the towns index.
import { at, type PackedLists, packTexts, startsOf } from '../packed';
import { Leaders } from '../ranking';
import { nameForms, wordsOf } from '../words';
import { areaRegister } from './areas';
import { type GeoNamesTown, readRegionNames, readTowns } from './geonames';
import { type Area, POPULATION, type TownIndex, unitVector } from './townIndex';

/** Many seats of a district are listed with no population. */
const SMALLEST_POPULATION = 300;
const FEATURE_BONUS: Record<string, number> = { PPLC: 0.5, PPLA: 0.15, PPLX: -0.2 };
const TOWNS_FOR_AN_AREA = 5;
/** GeoNames writes its machine transliterations, such as "mwnykh", in lower case. */
const TRANSLITERATED = /^[a-z][^A-Z]*$/;

const prominenceOf = ({ population, feature }: GeoNamesTown) =>
  Math.log10(Math.max(population, SMALLEST_POPULATION)) + (FEATURE_BONUS[feature] ?? 0);

function formsOf({ name, otherNames, population }: GeoNamesTown) {
  const main = nameForms([name]);
  const others = otherNames.split(',').filter((other) => other && !TRANSLITERATED.test(other));
  if (population >= POPULATION.wellKnown) others.push(name.replace(/[ -]/g, ''));
  return { main, others: nameForms(others).filter((form) => !main.includes(form)) };
}

function largestTownsByArea(towns: GeoNamesTown[], namesOfArea: (town: number) => string[]) {
  const leaders = new Map<string, Leaders<{ id: number; score: number }>>();
  towns.forEach((town, id) => {
    if (town.population < POPULATION.notable) return;
    for (const name of namesOfArea(id)) {
      const largest = leaders.get(name) ?? new Leaders(TOWNS_FOR_AN_AREA);
      leaders.set(name, largest);
      largest.offer({ id, score: prominenceOf(town) });
    }
  });
  return new Map([...leaders].map(([name, largest]) => [name, largest.ids()]));
}

function invert({ items, starts }: PackedLists, wordCount: number): PackedLists {
  const counts = new Uint32Array(wordCount);
  for (const word of items) counts[word] = at(counts, word) + 1;
  const inverse = { items: new Uint32Array(items.length), starts: startsOf(counts) };
  const next = inverse.starts.slice();
  for (let name = 0; name < starts.length - 1; name++) {
    for (let item = at(starts, name); item < at(starts, name + 1); item++) {
      const word = at(items, item);
      inverse.items[at(next, word)] = name;
      next[word] = at(next, word) + 1;
    }
  }
  return inverse;
}

function indexNames(towns: GeoNamesTown[]) {
  const firstSeen = new Map<string, number>();
  const townOfName: number[] = [];
  const lengths: number[] = [];
  const items: number[] = [];
  function addName(town: number, form: string) {
    const words = wordsOf(form);
    townOfName.push(town);
    lengths.push(words.length);
    for (const word of words) {
      const id = firstSeen.get(word) ?? firstSeen.size;
      if (id === firstSeen.size) firstSeen.set(word, id);
      items.push(id);
    }
  }
  const forms = towns
    .map((town, id) => ({ id, prominence: prominenceOf(town), ...formsOf(town) }))
    .sort((a, b) => b.prominence - a.prominence);
  forms.forEach(({ id, main }) => main.forEach((form) => addName(id, form)));
  const mainNameCount = townOfName.length;
  forms.forEach(({ id, others }) => others.forEach((form) => addName(id, form)));

  const sorted = [...firstSeen.keys()].sort();
  const position = new Uint32Array(sorted.length);
  sorted.forEach((word, index) => (position[firstSeen.get(word) ?? 0] = index));
  const wordsOfName = {
    items: new Uint32Array(items).map((id) => at(position, id)),
    starts: startsOf(lengths),
  };
  return {
    vocabulary: packTexts(sorted),
    mainNameCount,
    townOfName: new Uint32Array(townOfName),
    wordsOfName,
    namesOfWord: invert(wordsOfName, sorted.length),
  };
}

function indexAreas(areas: Area[]) {
  const words = areas.flatMap((area) => area.words);
  const ids = new Map([...new Set(words)].sort().map((word, id) => [word, id]));
  const items = new Uint32Array(words.map((word) => ids.get(word) ?? 0));
  const starts = startsOf(areas.map((area) => area.words.length));
  const areasOfWord = invert({ items, starts }, ids.size);
  return { areaVocabulary: packTexts([...ids.keys()]), areasOfWord };
}

export async function buildTownIndex(): Promise<TownIndex> {
  const towns = (await readTowns()).sort((a, b) => a.lat - b.lat);
  const { areas, idOf } = areaRegister(await readRegionNames());
  const areaOf = new Uint16Array(towns.map(({ country, region }) => idOf(country, region)));
  return {
    count: towns.length,
    names: packTexts(towns.map(({ name }) => name)),
    lat: new Float64Array(towns.map(({ lat }) => lat)),
    lon: new Float64Array(towns.map(({ lon }) => lon)),
    vectors: new Float32Array(towns.flatMap(unitVector)),
    population: new Uint32Array(towns.map(({ population }) => population)),
    prominence: new Float32Array(towns.map(prominenceOf)),
    isQuarter: new Uint8Array(towns.map(({ feature }) => Number(feature === 'PPLX'))),
    divisions: packTexts(towns.map(({ divisions }) => divisions)),
    areaOf,
    areas,
    ...indexAreas(areas),
    largestTownsOf: largestTownsByArea(towns, (town) => areas[at(areaOf, town)]?.names ?? []),
    ...indexNames(towns),
  };
}
