// Every route, called by every kind of caller: who gets in, and that nothing private gets out.
import { GENDERS } from '@nearby/core';
import { expect, test } from 'vitest';
import { succeeded, testServer } from '../support';
import { signUpMany, tally } from '../support/scene';
import { ACCESS, CALLERS, nobodysOwn, type Own } from './accessTable';
import { makeWorld, type World } from './accessWorld';

const server = await testServer();
const unchanged = await makeWorld(server);

/** What an answer holds of anyone's private fields but the caller's own, by name or by value. */
function leaksIn(text: string, world: World, own: Own) {
  const people = [world, unchanged].flatMap((w) => [...Object.values(w.callers), w.bystander]);
  const named = [...text.matchAll(/"(?:phone|birth_?date|gender)":"([^"]*)"/gi)].map(
    ([, is]) => is,
  );
  const known = people.flatMap(({ phone, profile }) => [phone.slice(-10), profile.birthDate]);
  const genders = GENDERS.filter((gender) => text.includes(`"${gender}"`));
  const allowed = [own.phone, own.phone.slice(-10), own.profile.birthDate, own.profile.gender];
  return [...named, ...known.filter((value) => text.includes(value)), ...genders].filter(
    (value) => !allowed.includes(value),
  );
}

test('every route in the API document has a row, and every row a route', async () => {
  const { paths } = await succeeded(server.nobody.get('/openapi.json'));
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ACCESS).sort()).toEqual(routes.sort());
});

test('the search for private fields finds them in an answer that has some', async () => {
  const { host, guest } = unchanged.callers;
  const text = (await host.get('/me')).bytes.toString();
  expect(leaksIn(text, unchanged, guest)).toEqual(
    expect.arrayContaining([host.phone, host.profile.birthDate, host.profile.gender]),
  );
});

test.each(Object.entries(ACCESS))('%s', async (route, [call, statuses]) => {
  const world = route.startsWith('GET') ? unchanged : await makeWorld(server);
  const answered: Record<string, number> = {};
  for (const kind of CALLERS) {
    const caller = kind === 'nobody' ? { ...server.nobody, ...nobodysOwn() } : world.callers[kind];
    const { status, bytes } = await call(caller, world, caller);
    answered[kind] = status;
    // The API document lists the genders that there are.
    const text = bytes.toString().replace(/"enum":\[[^\]]*\]/g, '');
    expect(leaksIn(text, world, caller), kind).toEqual([]);
  }
  expect(answered).toEqual(Object.fromEntries(CALLERS.map((kind, at) => [kind, statuses[at]])));
});

test('each route of a thread refuses someone who is waiting, has left or was removed', async () => {
  const world = await makeWorld(server);
  const { path, callers } = world;
  const [waiting, gone, removed] = await signUpMany(server, 3);
  const ownMessages = new Map([[waiting, world.message]]);
  for (const person of [gone, removed]) {
    await succeeded(person.post(`${path}/join`));
    ownMessages.set(person, await succeeded(person.post(`${path}/messages`, { text: 'Mine' })));
  }
  await succeeded(gone.post(`${path}/leave`));
  await succeeded(callers.host.delete(`${path}/participants/${removed.id}`));
  await succeeded(callers.host.patch(path, { spots: 3 }));
  await succeeded(waiting.post(`${path}/waitlist`));

  const calls = Object.entries(ACCESS)
    .filter(([route]) => route.includes('/messages'))
    .flatMap(([, [call]]) =>
      [...ownMessages].map(([person, message]) =>
        call(person, { ...world, message }, nobodysOwn()),
      ),
    );
  expect(await tally(calls)).toEqual({ '403 not_participant': 9 });
});
