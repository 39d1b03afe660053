// Every route in the API document gets requests that would succeed but for one thing.
// A route that no generated request satisfies fails here: give `world` an example for it.
import { discoverQuerySchema, errorSchema, MINUTE_MS } from '@nearby/core';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { cursorKey } from '../../src/features/discovery/discoveryCursor';
import { BERLIN } from '../support';
import { CASES, SEED } from './effort';
import { oddForm, spoiled } from './input/envelopes';
import { fieldsOf, operationsOf, withField } from './input/operations';
import type { Field, Operation, Parts, Paths } from './input/operations';
import { damaged, jsonOf, odd, plausible, usualSuspects } from './input/values';
import { junkHandshake, junkPackets } from './input/packets';
import { type Message, messageOf, send } from './input/wire';
import { PHOTO, world } from './input/world';
import { check, samples } from './samples';

/** How many different valid requests of a route the bad ones are made from. */
const VARIANTS = Math.floor(Math.sqrt(CASES));

vi.setConfig({ testTimeout: 6000 * CASES });

const { local, behindProxy, people, examples, errors, reset } = await world();

// The document leaves out the two web apps' files and the fixed pages.
const file = {
  in: 'path',
  name: 'page',
  required: true,
  schema: { enum: ['index.html', 'inbox'] },
};
const page = { get: { parameters: [file] } };
const pages: Paths = { '/app/{page}': page, '/console/{page}': page };
for (const path of [
  ...['/rules', '/privacy', '/delete-account'],
  ...['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'],
]) {
  pages[path] = { get: {} };
}
const operations = operationsOf({
  ...(await local.nobody.get('/openapi.json')).body.paths,
  ...pages,
});

async function answerTo(message: Message, server = local) {
  const answer = await send(server.url, message);
  expect(errors.splice(0)).toEqual([]);
  expect(answer.status).toBeLessThan(500);
  if (answer.json?.error?.code !== 'too_many_requests') return answer;
  server.clock.advance(MINUTE_MS);
  return answerTo(message, server);
}

/** What a write has stored must not break a read either, so `thenRead` follows it. */
async function attempt(message: Message, { server = local, thenRead = [] as Message[] } = {}) {
  const answer = await answerTo(message, server);
  if (answer.status >= 400 && answer.json) errorSchema.parse(answer.json);
  if (message.method === 'GET') return answer;
  if (answer.status < 300) for (const read of thenRead) await answerTo(read);
  // A wrong code is refused, and counted.
  if (answer.status < 300 || answer.status === 401) await reset();
  return answer;
}

/** A few requests that the route accepts, from whoever may make them. */
async function acceptedRequests(operation: Operation) {
  const candidates = fc.record({
    parts: plausible(operation.schema, examples) as fc.Arbitrary<Parts>,
    token: fc.constantFrom(...people.map(({ token }) => token)),
  });
  const accepted = [];
  const tried = new Set<string>();
  for (const request of samples(candidates, SEED).take(2000)) {
    if (tried.size === tried.add(JSON.stringify(request)).size) continue;
    const message = messageOf(operation, request.parts, request.token);
    const { status, json } = await attempt(message);
    if (status < 300) accepted.push({ ...request, message, cursor: json?.nextCursor });
    const needsCursor = json?.nextCursor === null && !accepted.some(({ cursor }) => cursor);
    if (accepted.length >= (needsCursor ? 40 : VARIANTS)) break;
  }
  return accepted;
}

const accepted = new Map<Operation, Awaited<ReturnType<typeof acceptedRequests>>>();
for (const operation of operations) accepted.set(operation, await acceptedRequests(operation));
const allAccepted = [...accepted.values()].flatMap((requests) => requests.slice(0, VARIANTS));
const reads = allAccepted.map(({ message }) => message).filter(({ method }) => method === 'GET');

function withOddField(operation: Operation, { keys, schema }: Field) {
  const requests = accepted.get(operation)!;
  const paged = keys.at(-1) === 'cursor' ? requests.filter(({ cursor }) => cursor) : [];
  return fc.constantFrom(...(paged.length > 0 ? paged : requests)).chain((request) => {
    const { parts, token, cursor } = request;
    const valid = keys.reduce<unknown>((value, key) => Object(value)[key], parts);
    const values = paged.length > 0 ? damaged(cursor!, examples) : odd(schema, examples, valid);
    return values.map((value) => messageOf(operation, withField(parts, keys, value), token));
  });
}

describe('no bad field gets a 500', () => {
  test.each(operations.map((operation) => [operation.name, operation] as const))(
    '%s',
    async (_name, operation) => {
      expect(accepted.get(operation), 'requests that succeed').not.toEqual([]);
      const { parts, token } = accepted.get(operation)![0]!;
      for (const field of fieldsOf(operation)) {
        for (const value of usualSuspects(field.schema)) {
          await attempt(messageOf(operation, withField(parts, field.keys, value), token));
        }
        const cases = fc.tuple(withOddField(operation, field), fc.constantFrom(...reads));
        const property = fc.asyncProperty(cases, async ([message, read]) => {
          await attempt(message, { thenRead: [read] });
        });
        await check(property, CASES, operation.name + field.keys);
      }
    },
  );
});

test('no search cursor with an odd key and a fitting checksum gets a 500', async () => {
  const search = operations.find(({ name }) => name === 'GET /activities')!;
  const sortKey = fc.oneof(
    fc.constantFrom(0, 5e-324, 1e-160, 0.5, 2, 4, local.clock.now().getTime() + 0.5),
    fc.double({ min: 0, max: Date.UTC(9999, 0), noNaN: true }),
    fc.double({ min: 1e12, max: Date.UTC(9999, 0), noNaN: true }),
  );
  const order = fc.constantFrom({ sort: 'soonest' }, { sort: 'nearest' }, { scope: 'global' });
  const property = fc.asyncProperty(order, sortKey, fc.uuid(), async (options, key, id) => {
    const query = { ...BERLIN, ...options };
    const forged = jsonOf(cursorKey(discoverQuerySchema.parse(query), key, id));
    const cursor = Buffer.from(forged).toString('base64url');
    const parts = { path: {}, header: {}, query: { ...query, cursor } };
    expect((await attempt(messageOf(search, parts, people[0]!.token))).status).toBe(200);
  });
  await check(property, 4 * CASES);
});

test('no order of valid requests gets a 500', async () => {
  const writes = allAccepted.map(({ message }) => message).filter(({ method }) => method !== 'GET');
  const some = (messages: Message[]) =>
    fc.array(fc.constantFrom(...messages), { minLength: 12, maxLength: 12 });
  const property = fc.asyncProperty(some(writes), some(reads), async (first, then) => {
    for (const message of [...first, ...then]) await answerTo(message);
    await reset();
  });
  await check(property, CASES);
});

test('no bad header, method or broken body gets a 500, with or without a proxy', async () => {
  const messages = fc.constantFrom(...allAccepted).chain(({ message }) => spoiled(message));
  const property = fc.asyncProperty(messages, fc.boolean(), async (message, isLocal) => {
    await attempt(message, { server: isLocal ? local : behindProxy });
  });
  await check(property, 40 * CASES);
});

test('no bad form or damaged photo gets a 500', async () => {
  const { message } = accepted.get(operations.find(({ isUpload }) => isUpload)!)![0]!;
  const property = fc.asyncProperty(oddForm(PHOTO), async (body) => {
    await attempt({ ...message, body });
  });
  await check(property, 10 * CASES);
});

test('junk on a socket ends at most its own connection', async () => {
  const [activityId] = examples.id as [string];
  const bystander = await local.connect(people[1]!);
  const property = fc.asyncProperty(junkPackets, async (packets) => {
    local.clock.advance(1000);
    const { engine } = (await local.connect(people[0]!)).socket.io;
    const closed = new Promise((resolve) => engine.once('close', resolve));
    for (const packet of packets) engine.write(packet);
    engine.close();
    await closed;
    expect(await bystander.watch(activityId)).toBe(true);
    expect(errors.splice(0)).toEqual([]);
  });
  await check(property, 6 * CASES);
});

test('no bad socket handshake gets a 500', async () => {
  const property = fc.asyncProperty(junkHandshake, async (message) => {
    await answerTo(message);
  });
  await check(property, 4 * CASES);
});
