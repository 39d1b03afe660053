// Streams the places of an OpenStreetMap extract. A way comes after its nodes and a relation after
// its ways, so the file is read backwards first, to learn which of them are worth keeping.
import type { Progress } from '../../../platform/task';
import type { NewPlace } from '../imported/addPlaces';
import type { Shape } from '../imported/shapes';
import { NodePoints } from './nodePoints';
import { type Block, type OsmElement, type OsmRelation, PbfFile } from './pbfFile';
import { placesIn } from './tags';

const ORDER = ['node', 'way', 'relation'] as const;

const outlineWays = ({ tags, members }: OsmRelation) =>
  tags?.type === 'multipolygon' && placesIn(tags).length > 0
    ? members.filter(({ type }) => type === 'way').map(({ ref }) => ref)
    : [];

/** Node, way and relation ids overlap. */
const keyOf = (type: string, id: number) => id * ORDER.length + ORDER.findIndex((t) => t === type);

/** In France and elsewhere, a house's street is often given by a relation and not by a tag. */
function houseStreets() {
  const streets = new Map<number, string>();
  return {
    note({ tags, members }: OsmRelation) {
      if (tags?.type !== 'associatedStreet' || !tags.name) return;
      for (const { type, ref, role } of members)
        if (role === 'house') streets.set(keyOf(type, ref), tags.name);
    },
    tagsOf({ type, id, tags }: OsmElement) {
      const street = tags?.['addr:housenumber'] && streets.get(keyOf(type, id));
      return street ? { 'addr:street': street, ...tags } : tags;
    },
  };
}

const isOnEarth = (element: OsmElement) =>
  element.type !== 'node' || (Math.abs(element.lat) <= 90 && Math.abs(element.lon) <= 180);

/** Decodes every block, so that damage shows before anything is saved. */
async function survey(file: PbfFile, report: (progress: Progress) => void) {
  const blocks = await file.blocks();
  const blocksWith = { node: [] as Block[], way: [] as Block[], relation: [] as Block[] };
  const outlines = new Map<number, number[]>();
  const points = new NodePoints();
  const houses = houseStreets();
  let sorted = true;
  for (const [done, block] of blocks.toReversed().entries()) {
    const elements = await file.elements(block);
    if (!elements.every(isOnEarth)) throw file.damaged(block.offset);
    const types = new Set(elements.map(({ type }) => type));
    if (types.has('relation') && blocksWith.way.length > 0) sorted = false;
    for (const type of types) blocksWith[type].unshift(block);
    for (const element of elements) {
      if (element.type !== 'relation') continue;
      houses.note(element);
      for (const way of outlineWays(element)) outlines.set(way, []);
    }
    wantWays(elements);
    report({ label: 'Checking', done: done + 1, total: blocks.length });
  }
  if (!sorted) for (const block of blocksWith.way) wantWays(await file.elements(block));
  points.seal();
  return { blocksWith, outlines, points, houses };

  function wantWays(elements: OsmElement[]) {
    for (const way of elements) {
      if (way.type !== 'way') continue;
      if (outlines.has(way.id)) outlines.set(way.id, way.refs);
      if (outlines.has(way.id) || placesIn(houses.tagsOf(way)).length > 0) points.want(way.refs);
    }
  }
}

type Survey = Awaited<ReturnType<typeof survey>>;

function shapeOf(element: OsmElement, { outlines, points }: Survey): Shape {
  if (element.type === 'node') {
    return { lines: [[{ lat: element.lat, lon: element.lon }]], isArea: false };
  }
  const ways =
    element.type === 'way'
      ? [element.refs]
      : outlineWays(element).map((way) => outlines.get(way) ?? []);
  const lines = ways.map((refs) => points.line(refs));
  const complete = ways.every(({ length }, way) => length > 0 && length === lines[way]?.length);
  const closed = element.type === 'relation' || element.refs[0] === element.refs.at(-1);
  return { lines: lines.filter(({ length }) => length > 0), isArea: closed && complete };
}

/** Yields nothing until the whole file has proved readable. */
export async function* readExtract(
  path: string,
  report: (progress: Progress) => void,
): AsyncGenerator<NewPlace> {
  const file = await PbfFile.open(path);
  try {
    const surveyed = await survey(file, report);
    const steps = ORDER.flatMap((type) =>
      surveyed.blocksWith[type].map((block) => ({ type, block })),
    );
    for (const [done, { type, block }] of steps.entries()) {
      for (const element of await file.elements(block)) {
        if (element.type !== type) continue;
        if (element.type === 'node') surveyed.points.offer(element.id, element);
        for (const place of placesIn(surveyed.houses.tagsOf(element), type === 'node')) {
          const { lines, isArea } = shapeOf(element, surveyed);
          // A roundabout is a closed way too, but its middle is not on the street.
          const at = { lines, isArea: isArea && place.kind !== 'street' };
          if (lines.length > 0) yield { ...place, id: `${type}/${element.id}`, at };
        }
      }
      report({ label: 'Importing', done: done + 1, total: steps.length });
    }
  } finally {
    await file.close();
  }
}
