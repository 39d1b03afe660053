// `nearby places import`: adds a region's venues, streets and house numbers to place search.
import path from 'node:path';
import { countOf } from '@nearby/core';
import { Presets, SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import { runTask } from './runTask';
import type { TaskContext } from './task';

export async function placesTask(context: TaskContext, { file }: { file: string }) {
  const { addPlaces } = await import('../places/imported/addPlaces');
  const { readExtract } = await import('../places/osm/readExtract');
  const places = readExtract(file, (progress) => {
    context.signal.throwIfAborted();
    context.report(progress);
  });
  return addPlaces(context, places);
}

async function importPlaces(file: string): Promise<void> {
  const bar = new SingleBar(
    { format: '{label} {bar} {percentage}%', noTTYOutput: true },
    Presets.shades_classic,
  );
  const { venue, street, address } = await runTask(
    'places',
    { file: path.resolve(file) },
    {
      report({ label, done, total = done }) {
        if (!bar.isActive) bar.start(total, done, { label });
        bar.setTotal(total);
        bar.update(done, { label });
      },
    },
  ).finally(() => bar.stop());
  console.log(
    `Imported ${countOf(venue, 'venue')}, ${countOf(street, 'street')} and ${countOf(address, 'house number')}.`,
  );
  console.log('Map data © OpenStreetMap contributors, under the Open Database License.');
}

export function addPlacesCommand(program: Command): void {
  program
    .command('places')
    .description('look after the index behind place search')
    .command('import')
    .description('add the venues, parks, streets and house numbers of an OpenStreetMap extract')
    .argument('<file>', 'an .osm.pbf file')
    .action(importPlaces);
}
