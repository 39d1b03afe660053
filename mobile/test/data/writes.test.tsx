// Every write in the app meets a refusal, a hang, a double tap, a lost answer and a sign-out.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { queryClient } from '@/api/queryClient';
import { useWrite } from '@/api/useWrite';
import { defineWrite } from '@/api/write';
import { refreshMe } from '@/data/account';
import { useToast } from '@/device/toast';
import { beginSession, endSession, useSession } from '@/store/session';
import {
  holdNext,
  loseAnswer,
  refuse,
  requests,
  spoil,
  spoilOnce,
  timeOut,
} from '../support/fakes/network';
import { newPerson } from '../support/server';
import { WRITE_CASES } from './writeCases';

const ROOT = path.join(__dirname, '../..');
const sources = ['src', 'app']
  .flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /\.tsx?$/.test(file));
const filesWith = (pattern: RegExp) =>
  sources.filter(
    (file) =>
      !file.startsWith('src/api/') && pattern.test(readFileSync(path.join(ROOT, file), 'utf8')),
  );

jest.mock('@/api/write', () => ({
  ...jest.requireActual('@/api/write'),
  defineWrite: jest.fn((write) => write),
}));

const isResource = (file: string) => file.startsWith('src/data/');
for (const file of filesWith(/Write\b/).filter(isResource)) require(path.join(ROOT, file));
const writes = jest.mocked(defineWrite).mock.calls.map(([write]) => [write.name, write] as const);

test('no write goes round the mechanism, or lacks a case', () => {
  const waysRound = /\buseMutation\b|\bfetch\(|'axios'|import \{[^}]*\b(call|exchange)\b/;
  // This one reads a picked file.
  expect(filesWith(waysRound)).toEqual(['src/device/uploadPart.web.ts']);
  expect(filesWith(/\bfindOut\b/)).toEqual(filesWith(/\bdefineWrite\b/).filter(isResource));
  expect(filesWith(/\bactivityWrite\b/).every(isResource)).toBe(true);
  expect(writes.map(([name]) => name).sort()).toEqual(Object.keys(WRITE_CASES).sort());
});

const until = (check: () => void) => waitFor(check, { interval: 5 });
const toast = () => useToast.getState();

describe.each(writes)('%s', (name, write) => {
  async function open() {
    const me = await newPerson();
    const { call, input, happened } = await WRITE_CASES[name]!(me);
    await beginSession(me.token);
    await refreshMe();
    useToast.setState({ message: '' }, true);
    const onDone = jest.fn();
    const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
    const { result } = renderHook(() => useWrite(write, { onDone }), { wrapper });
    return {
      call,
      onDone,
      tap: () => act(() => result.current.run(input)),
      is: (status: string) => until(() => expect(result.current.status).toBe(status)),
      // Signing in, and deleting the account, show by ending the sign-in that they began in.
      saysDone: () =>
        until(() =>
          expect(onDone.mock.calls.length === 1 || useSession.getState().token !== me.token).toBe(
            true,
          ),
        ),
      hasHappened: async (expected: boolean) => happened && expect(await happened()).toBe(expected),
    };
  }

  test('says that it was refused, gives up on a hang, and is sent once for a double tap', async () => {
    const { call, onDone, tap, is, saysDone, hasHappened } = await open();
    spoilOnce(call, refuse(409, 'Not now.'));
    tap();
    await is('error');
    expect(toast()).toEqual({ tone: 'danger', message: 'Not now.' });

    const mend = spoil(call, timeOut);
    const release = holdNext(call);
    tap();
    await is('pending');
    release(timeOut);
    await is('error');
    expect(requests(call).at(-1)?.timeout).toBeGreaterThan(0);
    expect(onDone).not.toHaveBeenCalled();
    await hasHappened(false);

    mend();
    const sentBefore = requests(call).length;
    act(() => toast().action!.onPress());
    tap();
    await saysDone();
    expect(requests(call)).toHaveLength(sentBefore + 1);
    await hasHappened(true);
  });

  test('finds out what happened when its answer is lost', async () => {
    const { call, tap, is, saysDone, hasHappened } = await open();
    spoilOnce(call, loseAnswer);
    tap();
    if (write.findOut) await saysDone();
    else await is('error');
    expect(toast().action?.label).toBe(write.findOut ? undefined : 'Retry');
    expect(useSession.getState().endedBecause).not.toBe('Please sign in again.');
    await hasHappened(true);
  });

  test.each([
    ['answer', undefined],
    ['failure', timeOut],
  ])('keeps a late %s, and a late tap, from the next sign-in', async (_what, fate) => {
    const { call, onDone, tap, is } = await open();
    const next = await newPerson();
    const release = holdNext(call);
    tap();
    await until(() => expect(requests(call)).toHaveLength(1));
    await act(() => endSession().then(() => beginSession(next.token)));
    release(fate);
    await is('error');
    tap();

    expect(queryClient.isMutating()).toBe(0);
    expect(useSession.getState()).toMatchObject({ token: next.token, me: null });
    expect(JSON.stringify(requests('*').map(({ headers }) => headers))).not.toContain(next.token);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(onDone).not.toHaveBeenCalled();
    expect(toast().message).toBe('');
  });
});
