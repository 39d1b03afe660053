// Puts some of everything on a server, the way people would.
import { DAY_MS, HOUR_MS, type NewActivity } from '@nearby/core';
import sharp from 'sharp';
import { addReviewer } from '../../src/features/auth/reviewerAccess';
import { addPlaces } from '../../src/model/places/imported/addPlaces';
import type { RunningServer } from '../../src/app/server';
import { httpClient, succeeded } from '../support/client';
import type { fakeClock } from '../support/clock';
import { activityBodyAt, BERLIN, type Person, PROFILE, signUpAt } from '../support/people';

export const AWKWARD_TEXT = 'Bring "tea" \\N {a,b}\n\'); -- null 🥾 مرحبا';

type Stage = RunningServer & { clock: ReturnType<typeof fakeClock> };

export async function actOutStory({ url, context, clock, runChores }: Stage) {
  const signUp = (displayName: string) => signUpAt(url, { displayName });
  const [hana, ben, zoe] = [await signUp('Hana'), await signUp('Ben'), await signUp('Zoë')];
  const [mod, spammer, gone] = [await signUp('Mo'), await signUp('Sam'), await signUp('Gus')];
  const publish = async (host: Person, fields: Partial<NewActivity>): Promise<string> =>
    (await succeeded(host.post('/activities', activityBodyAt(clock.now(), fields)))).id;

  const picture = sharp({ create: { width: 8, height: 6, channels: 3, background: 'teal' } });
  const photoUrl: string = (await succeeded(hana.upload(await picture.jpeg().toBuffer()))).url;
  await succeeded(hana.put('/me', { ...PROFILE, displayName: 'Hana', photoUrl }));
  await succeeded(hana.post('/devices', { token: 'hanas-phone', platform: 'ios' }));

  const past = await publish(hana, { title: 'Picnic' });
  for (const guest of [ben, zoe, gone]) await succeeded(guest.post(`/activities/${past}/join`));
  clock.advance(DAY_MS + 3 * HOUR_MS + 123);
  await runChores();
  const review = (author: Person, stars: number, tags: string[]) =>
    author.post(`/activities/${past}/reviews`, { reviews: [{ revieweeId: hana.id, stars, tags }] });
  await succeeded(review(ben, 5, ['fun', 'punctual']));
  await succeeded(ben.post(`/activities/${past}/reviews`, { absent: [zoe.id] }));
  await succeeded(review(gone, 4, ['fun']));
  await succeeded(zoe.post('/blocks', { userId: spammer.id }));
  await succeeded(spammer.post('/blocks', { userId: gone.id }));
  await succeeded(gone.delete('/me'));

  const details = { description: AWKWARD_TEXT, lat: 52.52 + 1e-13, photoUrl };
  const coming = await publish(hana, { title: 'Lake walk', spots: 2, ...details });
  await succeeded(ben.post(`/activities/${coming}/join`));
  await succeeded(zoe.post(`/activities/${coming}/waitlist`));
  await succeeded(zoe.post('/alerts', { hostId: hana.id }));
  await succeeded(ben.post(`/activities/${coming}/messages`, { text: AWKWARD_TEXT }));
  await succeeded(ben.post(`/activities/${await publish(ben, { title: 'Chess' })}/cancel`));
  await publish(zoe, { title: 'Book club', repeat: 'fortnightly', approval: true });

  const { db } = context.database;
  await db.updateTable('users').set({ isModerator: true }).where('id', '=', mod.id).execute();
  const spam = await publish(spammer, { title: 'Cheap watches' });
  await succeeded(ben.post('/reports', { targetType: 'activity', targetId: spam, reason: 'spam' }));
  const [report] = (await succeeded(mod.get('/moderation/reports'))).items;
  await succeeded(mod.post(`/moderation/reports/${report.id}`, { action: 'hide' }));
  const open = { targetType: 'user', targetId: spammer.id, reason: 'fake', note: 'Not his photo' };
  await succeeded(hana.post('/reports', open));

  const [nobody, phone] = [httpClient(url), '+12015550199'];
  await succeeded(nobody.post('/auth/phone', { phone }));
  await nobody.post('/auth/verify', { phone, code: '000000' });
  await addReviewer(context, '+12015550198');

  const street = { lines: [[BERLIN, { lat: 52.521, lon: 13.406 }]], isArea: false };
  await addPlaces(context, [
    { id: 'sample/cafe', kind: 'venue', name: 'Café Zwiebelfisch', at: BERLIN },
    { id: 'sample/street', kind: 'street', name: 'Probenweg', at: street },
  ]);

  const tokens = { hana: hana.token, ben: ben.token, zoe: zoe.token, mod: mod.token };
  return { now: clock.now().toISOString(), tokens, hanaId: hana.id, past, coming, photoUrl };
}

export type Story = Awaited<ReturnType<typeof actOutStory>>;
