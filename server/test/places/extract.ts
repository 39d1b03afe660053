// Writes OpenStreetMap elements as an .osm.pbf file.
import { deflateSync } from 'node:zlib';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock, PrimitiveBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';
import type { OsmElement, Tags } from '../../src/model/places/osm/pbfFile';

const ELEMENTS_PER_BLOCK = 8000;
const TYPES = ['node', 'way', 'relation'];

function encode(message: object, value: object): Buffer {
  const pbf = new Pbf() as { finish(): Uint8Array };
  (message as { write(value: object, pbf: object): void }).write(value, pbf);
  return Buffer.from(pbf.finish());
}

function frame(type: string, content: Buffer, field = 'zlib_data') {
  const blob = encode(Blob, {
    raw_size: content.length,
    [field]: field === 'raw' ? content : deflateSync(content),
  });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (numbers: number[]) => numbers.map((value, at) => value - (numbers[at - 1] ?? 0));

function dataBlock(elements: OsmElement[]) {
  const strings = new Map([['', 0]]);
  const idOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const tagIds = (tags: Tags = {}) => ({
    keys: Object.keys(tags).map(idOf),
    vals: Object.values(tags).map(idOf),
  });
  const nodes = elements.filter((element) => element.type === 'node');
  const dense = {
    id: deltas(nodes.map(({ id }) => id)),
    lat: deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))),
    lon: deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))),
    keys_vals: nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(idOf), 0]),
  };
  const ways = elements
    .filter((element) => element.type === 'way')
    .map(({ id, tags, refs }) => ({ id, ...tagIds(tags), refs: deltas(refs) }));
  const relations = elements
    .filter((element) => element.type === 'relation')
    .map(({ id, tags, members }) => ({
      id,
      ...tagIds(tags),
      memids: deltas(members.map(({ ref }) => ref)),
      types: members.map(({ type }) => TYPES.indexOf(type)),
      roles_sid: members.map(({ role }) => idOf(role)),
    }));
  return encode(PrimitiveBlock, {
    stringtable: { s: [...strings.keys()].map((text) => Buffer.from(text)) },
    primitivegroup: [{ dense }, { ways }, { relations }],
    granularity: 100,
  });
}

export const headerFrame = (features = ['OsmSchema-V0.6', 'DenseNodes']) =>
  frame('OSMHeader', encode(HeaderBlock, { required_features: features }));

/** `storedAs` is the blob's field: zlib_data, raw, or another compression that is only claimed. */
export function dataFrames(elements: OsmElement[], storedAs?: string) {
  return Array.from({ length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) }, (_, block) => {
    const start = block * ELEMENTS_PER_BLOCK;
    return frame('OSMData', dataBlock(elements.slice(start, start + ELEMENTS_PER_BLOCK)), storedAs);
  });
}

export const byType = (elements: OsmElement[]) =>
  TYPES.map((type) => elements.filter((element) => element.type === type));

export const extractOf = (elements: OsmElement[]) =>
  Buffer.concat([headerFrame(), ...byType(elements).flatMap((group) => dataFrames(group))]);

/** Collects elements, and numbers them. Points are [lat, lon]. */
export function mapBuilder() {
  const elements: OsmElement[] = [];
  const node = ([lat = 0, lon = 0]: number[], tags?: Tags) =>
    elements.push({ type: 'node', id: elements.length + 1, lat, lon, tags });
  const wayThrough = (refs: number[], tags?: Tags) =>
    elements.push({ type: 'way', id: elements.length + 1, refs, tags });
  const corners = ([lat = 0, lon = 0]: number[], half: number) =>
    [
      [-half, -half],
      [-half, half],
      [half, half],
      [half, -half],
    ].map(([north = 0, east = 0]) => node([lat + north, lon + east]));
  return {
    elements,
    node,
    wayThrough,
    corners,
    line: (points: number[][], tags?: Tags) =>
      wayThrough(
        points.map((point) => node(point)),
        tags,
      ),
    square(centre: number[], half: number, tags?: Tags) {
      const refs = corners(centre, half);
      return wayThrough([...refs, ...refs.slice(0, 1)], tags);
    },
    relation: (members: [type: string, ref: number, role: string][], tags: Tags) =>
      elements.push({
        type: 'relation',
        id: elements.length + 1,
        members: members.map(([type, ref, role]) => ({ type, ref, role })),
        tags,
      }),
  };
}
