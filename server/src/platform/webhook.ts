// Posts JSON to an address of the operator's.
import { unescape } from 'node:querystring';

export function webhookAt(address: string, timeoutMs: number) {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses an address that holds a password, and would quote it in the error.
  if (url.username || url.password) {
    const login = unescape(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }
  return (body: unknown) =>
    fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
}
