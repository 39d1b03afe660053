// The coordinates of just those nodes that wanted ways run through, at 16 bytes each.
import type { Point } from '@nearby/core';
import { at, firstPassing } from '../packed';

const UNITS_PER_DEGREE = 1e7;
const MISSING = -(2 ** 31);

/** Call `want` for every way, then `seal`, then `offer` for every node. */
export class NodePoints {
  private ids = new Float64Array(1024);
  private count = 0;
  private coordinates = new Int32Array();

  want(ids: number[]): void {
    if (this.count + ids.length > this.ids.length) {
      const larger = new Float64Array(Math.ceil((this.count + ids.length) * 1.5));
      larger.set(this.ids);
      this.ids = larger;
    }
    this.ids.set(ids, this.count);
    this.count += ids.length;
  }

  seal(): void {
    const sorted = this.ids.subarray(0, this.count).sort();
    this.count = 0;
    for (const id of sorted) if (id !== sorted[this.count - 1]) sorted[this.count++] = id;
    this.ids = sorted.slice(0, this.count);
    this.coordinates = new Int32Array(this.count * 2).fill(MISSING);
  }

  offer(id: number, { lat, lon }: Point): void {
    const index = this.indexOf(id);
    if (this.ids[index] !== id) return;
    this.coordinates[index * 2] = Math.round(lat * UNITS_PER_DEGREE);
    this.coordinates[index * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
  }

  /** Leaves out the nodes that lie beyond the edge of the extract. */
  line(ids: number[]): Point[] {
    return ids.flatMap((id) => {
      const index = this.indexOf(id) * 2;
      const [lat, lon] = [at(this.coordinates, index), at(this.coordinates, index + 1)];
      return lat === MISSING ? [] : { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE };
    });
  }

  private indexOf(id: number): number {
    return firstPassing(0, this.count, (index) => (this.ids[index] ?? 0) >= id);
  }
}
