// Text that the word filter flags is saved as it is, and comes before the moderators.
import { expect, test } from 'vitest';
import { listedWordsIn } from '../../src/model/listedWords';
import { succeeded, testServer } from '../support';
import { allPages, scene } from '../support/scene';
import { newModerator, report } from './support';

const server = await testServer();
const moderator = await newModerator(server);

test.each([
  { title: 'FuUuck Mondays' },
  { description: 'A ｓｈｉｔ walk' },
  { placeName: 'The sh1thole' },
  { address: '1 Bit\u200dch Street' },
])('%j is published and queued', async (text) => {
  const { activity, host } = await scene(server, text);
  expect(activity).toMatchObject({ ...text, status: 'published' });
  expect(await moderator.reportsOn(activity)).toMatchObject([
    {
      isAutomatic: true,
      reporterId: null,
      note: expect.stringMatching(/^May contain: (fuck|shit|bitch)$/),
      person: { id: host.id },
    },
  ]);
});

test('a listed word counts with its endings and compounds, and not inside another word', () => {
  const isFlagged = (text: string) => listedWordsIn(text).length > 0;
  const harmless = 'cumin Fukuoka Anusha Harshit shiitake Penistone rapeseed Dickson Cummings';
  const rude = 'fuckwit bullshit shitty assholes dickhead fuuuckkk faggot raped cocksucker a$$';
  expect(harmless.split(' ').filter(isFlagged)).toEqual([]);
  expect(rude.split(' ').filter((word) => !isFlagged(word))).toEqual([]);
});

test('harmless words, and what only guests may read, reach no moderator', async () => {
  const { activity, host, path } = await scene(server, {
    title: 'Cocktail class in Scunthorpe',
    description: 'Assemble by the canal for Dickens and Assam tea.',
    placeName: 'My shitty flat',
    placeVisibility: 'guests',
  });
  await succeeded(host.post(`${path}/messages`, { text: 'Shit, I am late' }));
  expect([await moderator.reportsOn(activity), await moderator.reportsOn(host)]).toEqual([[], []]);
  await succeeded(report(moderator, activity));
  expect(await moderator.reportsOn(activity)).toMatchObject([{ isAutomatic: false }]);
});

test('edits keep one flag open, and a dismissal holds until the text changes', async () => {
  const { activity, host, path } = await scene(server);
  for (const title of ['Shit chat', 'More shit chat']) await succeeded(host.patch(path, { title }));
  await succeeded(host.patch(path, { title: 'Shit chat' }));
  const [flag, ...others] = await moderator.reportsOn(activity);
  expect(others).toEqual([]);

  await succeeded(moderator.decide(flag!, 'dismiss'));
  await succeeded(host.patch(path, { spots: 9 }));
  expect(await moderator.reportsOn(activity)).toEqual([]);

  await succeeded(host.post(`${path}/cancel`, { reason: 'Fuck you all' }));
  const [second] = await moderator.reportsOn(activity);
  expect(second!.note).toBe('May contain: shit, fuck');
  await succeeded(moderator.decide(second!, 'hide'));
});

test('a name and a series are each flagged once', async () => {
  const host = await server.signUp({ displayName: 'Big Wanker' });
  await succeeded(host.patch('/me', { displayName: 'Big Wanker' }));
  await server.publish(host, { title: 'Shit poetry', repeat: 'weekly' });
  const queue = await allPages(moderator, '/moderation/reports');
  expect(queue.filter(({ person }) => person.id === host.id)).toMatchObject([
    { targetType: 'user', reported: { name: 'Big Wanker' } },
    { targetType: 'activity', reported: { name: 'Shit poetry' } },
  ]);
});
