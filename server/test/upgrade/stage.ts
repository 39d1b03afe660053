// The steps of the history. Each person, activity and report gets a name that stands for its id.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { NewActivity, Profile } from '@nearby/core';
import sharp from 'sharp';
import { setModerator } from '../../src/features/people/moderatorRole';
import { addPlaces } from '../../src/model/places/imported/addPlaces';
import { readExtract } from '../../src/model/places/osm/readExtract';
import type { RunningServer } from '../../src/app/server';
import { extractOf, mapBuilder } from '../places/extract';
import { succeeded } from '../support/client';
import type { fakeClock } from '../support/clock';
import { activityBodyAt, type Person, signInAt, signUpAt } from '../support/people';

function madeUpQuarter() {
  const map = mapBuilder();
  const ends = [map.node([52.52, 13.4]), map.node([52.52, 13.41])];
  map.wayThrough(ends, { highway: 'residential', name: 'Probenstraße' });
  map.node([52.5202, 13.402], { 'addr:street': 'Probenstraße', 'addr:housenumber': '12a' });
  map.node([52.521, 13.406], { amenity: 'cafe', name: 'Café Zwiebelfisch' });
  map.square([52.53, 13.42], 0.002, { leisure: 'park', name: 'Möwenpark', 'name:en': 'Gull Park' });
  return extractOf(map.elements);
}

export function stageOn(server: RunningServer, clock: ReturnType<typeof fakeClock>) {
  const { url, context } = server;
  const people: Record<string, Person> = {};
  const ids: Record<string, string> = {};
  const enter = (name: string, person: Person) => (
    (ids[name] = person.id),
    (people[name] = person)
  );
  const moderate = async (route: string, body?: object): Promise<string> =>
    (await succeeded(people.moderator!.post(`/moderation/${route}`, body))).id;
  let width = 8;

  return {
    url,
    context,
    clock,
    people,
    ids,
    signIn: async (name: string, phone?: string) => enter(name, await signInAt(url, phone)),
    signUp: async (name: string, who: Partial<Profile>) => enter(name, await signUpAt(url, who)),
    appoint: ({ phone }: Person) => setModerator(context, { phone, isModerator: true }),
    async pass(ms: number) {
      clock.advance(ms);
      await server.runChores();
    },
    async photo(owner: Person): Promise<string> {
      const create = { width: width++, height: 6, channels: 3, background: 'teal' } as const;
      return (await succeeded(owner.upload(await sharp({ create }).jpeg().toBuffer()))).url;
    },
    async publish(name: string, host: Person, fields?: Partial<NewActivity>, guests?: Person[]) {
      const body = activityBodyAt(clock.now(), { title: `Title of ${name}`, spots: 8, ...fields });
      const { id } = await succeeded(host.post('/activities', body, { 'idempotency-key': name }));
      for (const guest of guests ?? []) await succeeded(guest.post(`/activities/${id}/join`));
      ids[name] = id;
      clock.advance(1000);
      return `/activities/${id}`;
    },
    review(activity: string, author: Person, { id }: Person, stars: number, tags: string[] = []) {
      const reviews = [{ revieweeId: id, stars, tags }];
      return succeeded(author.post(`/activities/${ids[activity]}/reviews`, { reviews }));
    },
    block: (blocker: Person, { id }: Person) => succeeded(blocker.post('/blocks', { userId: id })),
    async report(name: string, reporter: Person, target: string, reason: string, note?: string) {
      const targetType = target in people ? 'user' : 'activity';
      await succeeded(
        reporter.post('/reports', { targetType, targetId: ids[target], reason, note }),
      );
      const queue = await succeeded(people.moderator!.get('/moderation/reports'));
      return (ids[name] = queue.items.at(-1).id);
    },
    decide: (reportId: string, action: string) => moderate(`reports/${reportId}`, { action }),
    undo: (actionId: string) => moderate(`actions/${actionId}/undo`),
    async importPlaces() {
      const file = path.join(context.settings.dataDir, 'quarter.osm.pbf');
      await writeFile(file, madeUpQuarter());
      const places = readExtract(file, () => undefined);
      await addPlaces(context, places);
    },
  };
}

export type Stage = ReturnType<typeof stageOn>;
