// Reads an OpenStreetMap extract into the places index.
import { addPlaces } from '../../model/places/imported/addPlaces';
import { readExtract } from '../../model/places/osm/readExtract';
import type { TaskContext } from '../../platform/task';

export function importExtract(context: TaskContext, { file }: { file: string }) {
  const places = readExtract(file, (progress) => {
    context.signal.throwIfAborted();
    context.report(progress);
  });
  return addPlaces(context, places);
}
