// Under --local anyone can sign in as anyone, so only this machine (or its network) is answered.
import type { IncomingHttpHeaders } from 'node:http';
import type { Settings } from '../settings';
import { isLoopback, isPrivate } from './addresses';
import { HttpError } from './errors';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(connecting|client)-ip)$/;

interface Caller {
  headers: IncomingHttpHeaders;
  socket: { remoteAddress?: string };
}

/** False for any name that a website could point at this machine through its own DNS. */
export function isLocalUrl(url: string, { lan }: Pick<Settings, 'lan'>): boolean {
  if (!URL.canParse(url)) return false;
  const { hostname } = new URL(url);
  return hostname === 'localhost' || isPrivate(hostname) || (lan && hostname.endsWith('.local'));
}

export function localModeRefusal(
  { headers, socket }: Caller,
  settings: Pick<Settings, 'local' | 'lan'>,
): HttpError | undefined {
  if (!settings.local) return undefined;
  const isNear = settings.lan ? isPrivate : isLoopback;
  const isDirect = !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
  const isOwnName = isLocalUrl(`http://${headers.host}`, settings);
  if (isNear(socket.remoteAddress ?? '') && isDirect && isOwnName) return undefined;
  const from = settings.lan ? 'its own network' : 'its own machine (--lan adds your network)';
  return new HttpError(
    403,
    'local_only',
    `This server runs with --local, so it answers only direct requests from ${from}.`,
  );
}
