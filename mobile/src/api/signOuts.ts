// Ends tokens on the server. One that was signed out offline waits in the keychain until it can be.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { secret } from '@/device/secret';
import { exchange } from './client';
import { hasCode } from './errors';

const waiting = secret('nearby.signedOutTokens');
const mutex = new Mutex();

const readWaiting = async () => (await waiting.read())?.split(' ') ?? [];

const changeWaiting = (change: (tokens: string[]) => string[]) =>
  mutex
    .runExclusive(async () => {
      const tokens = change(await readWaiting());
      await (tokens.length > 0 ? waiting.write(tokens.join(' ')) : waiting.clear());
    })
    // A failing keychain must not keep anyone from signing out.
    .catch(() => undefined);

async function tellServer(token: string) {
  const hasEnded = await exchange(token, 'POST /auth/sign-out').then(
    () => true,
    (error: unknown) => hasCode(error, 'unauthorized', 'suspended'),
  );
  if (hasEnded) await changeWaiting((tokens) => tokens.filter((other) => other !== token));
}

/** Resolves once the token is sure to be ended, without waiting for the server. */
export async function endToken(token: string) {
  await changeWaiting((tokens) => [...tokens, token]);
  void tellServer(token);
}

/** Tries again now, and at each return of the network or the app, until the returned function is called. */
export function watchSignOuts() {
  const catchUp = (ready: boolean) => {
    if (ready)
      readWaiting().then(
        (tokens) => Promise.all(tokens.map(tellServer)),
        () => undefined,
      );
  };
  catchUp(true);
  const stops = [onlineManager.subscribe(catchUp), focusManager.subscribe(catchUp)];
  return () => stops.forEach((stop) => stop());
}
