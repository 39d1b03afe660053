// `nearby places import`: adds a region's venues, streets and house numbers to place search.
import path from 'node:path';
import { countOf } from '@nearby/core';
import type { Command } from 'commander';
import { withProgressBar } from './progressBar';
import { runTask } from '../tasks/runTask';

async function importPlaces(file: string): Promise<void> {
  const { venue, street, address } = await withProgressBar((report) =>
    runTask('places', { file: path.resolve(file) }, { report }),
  );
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
