// Three weeks in the life of a small server, acted out through the API.
import { DAY_MS, HOUR_MS } from '@nearby/core';
import { addReviewer } from '../../src/features/auth/reviewerAccess';
import { AWKWARD_TEXT } from '../backup/story';
import { httpClient, succeeded } from '../support/client';
import { PROFILE } from '../support/people';
import type { Stage } from './stage';

export const LOCKED_PHONE = '+12015550199';
export const PENDING_PHONE = '+12015550198';

export async function actOutHistory(stage: Stage) {
  const { signUp, signIn, publish, photo, review, block, report, decide, undo, pass } = stage;
  const hana = await signUp('hana', { displayName: 'Hana', languages: ['en', 'ja'] });
  const ben = await signUp('ben', { displayName: 'Ben', gender: 'man', birthDate: '2004-02-29' });
  const zoe = await signUp('zoe', { displayName: "Zoë O'Neil", gender: 'non_binary' });
  const omar = await signUp('omar', { displayName: 'عمر', gender: 'prefer_not_to_say' });
  const rita = await signUp('rita', { displayName: 'Rita', birthDate: '1950-12-31' });
  const onlooker = await signUp('onlooker', { displayName: 'Olga' });
  const suspended = await signUp('suspended', { displayName: 'Sam' });
  const deleted = await signUp('deleted', { displayName: 'Gus' });
  const deletedBlocked = await signUp('deletedBlocked', { displayName: 'Dirk' });
  const deletedBarred = await signUp('deletedBarred', { displayName: 'Barry' });
  await stage.appoint(await signUp('moderator', { displayName: 'Mo' }));
  await signIn('unfinished');
  await succeeded((await signIn('benSignedOut', ben.phone)).post('/auth/sign-out'));
  await signIn('hanaOnTablet', hana.phone);
  const portrait = { ...PROFILE, displayName: 'Olga', photoUrl: await photo(onlooker) };
  await succeeded(onlooker.put('/me', portrait));
  await succeeded(hana.post('/devices', { token: 'hanas-phone', platform: 'ios' }));
  await succeeded(ben.post('/devices', { token: 'bens-phone', platform: 'android' }));

  await publish('picnic', hana, { photoUrl: await photo(hana) }, [ben, zoe, rita, deleted]);
  await publish('dinner', deleted, { category: 'food', description: 'Ring twice' }, [hana]);
  await publish('nobodyCame', omar);
  await pass(DAY_MS + 3 * HOUR_MS + 123);
  await review('picnic', ben, hana, 5, ['fun', 'punctual']);
  await review('picnic', zoe, hana, 4, ['friendly', 'helpful', 'respectful', 'trustworthy']);
  await review('picnic', deleted, hana, 4, ['fun']);
  await review('picnic', hana, ben, 3);
  await review('picnic', zoe, rita, 1);
  await pass(HOUR_MS);
  await review('dinner', deleted, hana, 5);
  await review('dinner', hana, deleted, 5, ['friendly']);

  await pass(14 * DAY_MS);
  await publish('quiz', ben, { category: 'gaming' }, [hana, zoe, rita, omar]);
  await publish('hiddenAfterwards', rita, {}, [omar]);
  await pass(DAY_MS + 3 * HOUR_MS);
  // These two pairs have reviewed each other before.
  await review('quiz', ben, hana, 2, ['friendly']);
  await review('quiz', hana, ben, 5, ['fun']);
  await review('quiz', omar, rita, 2);
  await succeeded(ben.post(`/activities/${stage.ids.quiz}/reviews`, { absent: [zoe.id] }));
  await review('hiddenAfterwards', rita, omar, 5);

  const details = { description: AWKWARD_TEXT, lat: 52.52 + 1e-13, photoUrl: await photo(hana) };
  const full = await publish('full', hana, { spots: 2, ...details }, [ben]);
  for (const person of [omar, zoe]) await succeeded(person.post(`${full}/waitlist`));
  const edited = await publish('edited', ben, {}, [hana, omar, rita, suspended, deletedBlocked]);
  await succeeded(omar.post(`${edited}/leave`));
  await succeeded(ben.delete(`${edited}/participants/${rita.id}`));
  await succeeded(ben.patch(edited, { startAt: stage.clock.in(3 * DAY_MS), placeName: 'Pier 2' }));
  await succeeded(hana.post('/notifications/read'));
  await publish('restricted', zoe, { ageGroups: ['25-34'], genders: ['woman'], languages: ['ja'] });
  await publish('farAway', omar, { lat: -16.8, lon: -179.99, durationMin: 10_080, spots: 50 });
  await succeeded(ben.post(`${await publish('cancelled', ben, {}, [zoe])}/cancel`));
  await publish('hidden', suspended, { photoUrl: await photo(suspended) }, [ben]);
  await publish('ofSuspended', suspended, {}, [omar]);
  await publish('ofDeleted', deleted, {}, [zoe]);
  await publish('restored', rita, {}, [hana]);

  await block(zoe, rita);
  await pass(HOUR_MS);
  await block(rita, zoe);
  await block(zoe, suspended);
  await block(zoe, deletedBlocked);
  await decide(await report('hidingReport', ben, 'hidden', 'spam'), 'hide');
  await decide(await report('lateReport', omar, 'hiddenAfterwards', 'unsafe'), 'hide');
  await decide(await report('suspendingReport', omar, 'suspended', 'harassment'), 'suspend');
  await decide(await report('dismissedReport', rita, 'ben', 'other', 'Too loud'), 'dismiss');
  await undo(await decide(await report('undoneReport', omar, 'restored', 'fake'), 'hide'));
  await report('openReport', hana, 'rita', 'fake', AWKWARD_TEXT);
  await report('authorlessReport', deleted, 'full', 'other', 'The lake is closed');
  const barring = await report('barringReport', ben, 'deletedBarred', 'unsafe');
  for (const gone of [deleted, deletedBlocked, deletedBarred]) await succeeded(gone.delete('/me'));
  await decide(barring, 'suspend');

  await succeeded(ben.post('/alerts', { hostId: omar.id }));
  await succeeded(ben.post('/alerts', { lat: 52.52, lon: 13.4, radiusKm: 5, q: 'Padel' }));
  const atHome = { repeat: 'weekly', approval: true, placeVisibility: 'guests' } as const;
  const weekly = await publish('weekly', onlooker, atHome, [hana, ben]);
  await succeeded(onlooker.post(`${weekly}/participants/${hana.id}`));
  await succeeded(onlooker.post(`${weekly}/messages`, { text: AWKWARD_TEXT }));

  const soon = { startAt: stage.clock.in(HOUR_MS) };
  await publish('underWay', zoe, { ...soon, durationMin: 240 }, [ben]);
  await publish('notYetSwept', omar, { ...soon, durationMin: 15 }, [hana]);
  stage.clock.advance(2 * HOUR_MS);
  await photo(ben);

  const nobody = httpClient(stage.url);
  for (const phone of [PENDING_PHONE, LOCKED_PHONE]) await nobody.post('/auth/phone', { phone });
  for (let tries = 0; tries < 5; tries++) {
    await nobody.post('/auth/verify', { phone: LOCKED_PHONE, code: '000000' });
  }
  await addReviewer(stage.context, '+12015550197');
  await stage.importPlaces();
}
