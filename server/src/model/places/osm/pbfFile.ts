// Reads an .osm.pbf file block by block. The parser's own stream throws outside any promise on a
// damaged file and cannot skip blocks, so only its block decoder is used.
import { type FileHandle, open } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import type { Point } from '@nearby/core';
import { parse } from 'osm-pbf-parser-node';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';

export type Tags = Record<string, string>;

interface Tagged {
  id: number;
  tags?: Tags;
}
type OsmNode = Tagged & Point & { type: 'node' };
type OsmWay = Tagged & { type: 'way'; refs: number[] };
export type OsmRelation = Tagged & {
  type: 'relation';
  members: { type: string; ref: number; role: string }[];
};
export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface Block {
  offset: number;
  size: number;
}

// The format's own limits.
const LARGEST_HEADER = 64 * 1024;
const LARGEST_BLOCK = 32 * 1024 * 1024;
const KNOWN_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

class ExtractError extends Error {}

export class PbfFile {
  private constructor(
    private readonly handle: FileHandle,
    private readonly name: string,
    readonly size: number,
  ) {}

  static async open(file: string): Promise<PbfFile> {
    const handle = await open(file).catch((cause: NodeJS.ErrnoException) => {
      const why = cause.code === 'ENOENT' ? 'does not exist' : `cannot be opened (${cause.code})`;
      throw new ExtractError(`${file} ${why}.`, { cause });
    });
    const stats = await handle.stat();
    if (stats.isFile() && stats.size > 0)
      return new PbfFile(handle, path.basename(file), stats.size);
    await handle.close();
    throw new ExtractError(`${file} ${stats.isFile() ? 'is empty' : 'is not a file'}.`);
  }

  close = () => this.handle.close();

  /** Where each data block is. Walking the frames is quick, and shows a file that was cut short. */
  async blocks(): Promise<Block[]> {
    const notPbf = this.refusal('is not an OpenStreetMap extract in the .osm.pbf format.');
    const first = await this.frameAt(0).catch(() => undefined);
    if (first?.type !== 'OSMHeader') throw notPbf;
    const header = await this.decode(first, (bytes) => HeaderBlock.read(new Pbf(bytes)));
    const unknown = header.required_features.filter((feature) => !KNOWN_FEATURES.has(feature));
    if (unknown.length > 0) throw this.refusal(`needs ${unknown.join(', ')}. Use a plain extract.`);

    const blocks: Block[] = [];
    for (let frame = first; frame.offset + frame.size !== this.size;) {
      frame = await this.frameAt(frame.offset + frame.size);
      if (frame.type === 'OSMData') blocks.push(frame);
      else if (frame.type !== 'OSMHeader') throw this.damaged(frame.offset);
    }
    return blocks;
  }

  elements(block: Block): Promise<OsmElement[]> {
    return this.decode(block, (bytes) => parse(bytes, { withTags: true }) as OsmElement[]);
  }

  damaged(offset: number, cause?: unknown) {
    return this.refusal(`is damaged near byte ${offset}. Download it again.`, cause);
  }

  private refusal(problem: string, cause?: unknown) {
    return new ExtractError(`${this.name} ${problem}`, { cause });
  }

  private async read({ offset, size }: Block): Promise<Buffer> {
    if (offset + size > this.size) {
      throw this.refusal('is truncated: it ends in the middle of a block. Download it again.');
    }
    return (await this.handle.read(Buffer.alloc(size), 0, size, offset)).buffer;
  }

  private async frameAt(start: number): Promise<Block & { type: string }> {
    const length = (await this.read({ offset: start, size: 4 })).readUInt32BE();
    if (length > LARGEST_HEADER) throw this.damaged(start);
    const bytes = await this.read({ offset: start + 4, size: length });
    const { type, datasize } = await this.orDamaged(start, () => BlobHeader.read(new Pbf(bytes)));
    if (datasize <= 0 || datasize > LARGEST_BLOCK) throw this.damaged(start);
    return { type, offset: start + 4 + length, size: datasize };
  }

  private decode<Result>(block: Block, read: (bytes: Buffer) => Result): Promise<Result> {
    return this.orDamaged(block.offset, async () => {
      const { raw, zlib_data: packed, data } = Blob.read(new Pbf(await this.read(block)));
      if (packed) return read(await promisify(inflate)(packed, { maxOutputLength: LARGEST_BLOCK }));
      if (raw) return read(raw);
      if (!data) throw this.damaged(block.offset);
      throw this.refusal(`is compressed with ${data.replace('_data', '')}. Only zlib can be read.`);
    });
  }

  private async orDamaged<Result>(offset: number, work: () => Result | Promise<Result>) {
    try {
      return await work();
    } catch (cause) {
      throw cause instanceof ExtractError ? cause : this.damaged(offset, cause);
    }
  }
}
