// The way between the app and the real server, on which a test can watch and spoil requests.
import type { CallName } from '@nearby/core';
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig as Request,
} from 'axios';

/** `pass` takes the request on to the server. */
export type Fault = (
  pass: (changes?: Partial<Request>) => Promise<AxiosResponse>,
  request: Request,
) => Promise<AxiosResponse>;

/** A call's name, `GET` for every read, or `*` for everything. */
type Calls = CallName | 'GET' | '*';

const log: Request[] = [];
const faults = new Set<{ calls: Calls; fault: Fault }>();

const matches = (calls: Calls, { method, url }: Request) =>
  calls === '*' ||
  new RegExp(`^${calls.replace(/:\w+/g, '[^/]+')}( |\\?|$)`, 'i').test(`${method} ${url}`);

const adapter = axios.getAdapter(axios.defaults.adapter);
axios.defaults.adapter = (request) => {
  log.push(request);
  const pass = (changes = {}) => adapter({ ...request, ...changes });
  const latest = [...faults].findLast(({ calls }) => matches(calls, request));
  return latest ? latest.fault(pass, request) : pass();
};

/** Until the returned function is called, or the test ends. */
export function spoil(calls: Calls, fault: Fault) {
  const entry = { calls, fault };
  faults.add(entry);
  return () => void faults.delete(entry);
}

export function spoilOnce(calls: Calls, fault: Fault) {
  const mend = spoil(calls, (...request) => {
    mend();
    return fault(...request);
  });
}

export const requests = (calls: Calls) => log.filter((request) => matches(calls, request));

export const bodies = (calls: Calls) => requests(calls).map(({ data }) => JSON.parse(data));

export const refuse =
  (status: number, message: string, code = 'refused'): Fault =>
  async (_pass, request) => {
    const response = { status, data: { error: { code, message } } } as AxiosResponse;
    throw new AxiosError(message, undefined, request, undefined, response);
  };

/** The request never arrives. */
export const timeOut: Fault = async (_pass, request) => {
  throw new AxiosError('timeout', 'ETIMEDOUT', request);
};

export const loseAnswer: Fault = (pass, request) => pass().then(() => timeOut(pass, request));

export const hang: Fault = () => new Promise(() => undefined);

/** Keeps the next such request back until the returned function is called, with its fate. */
export function holdNext(calls: Calls) {
  let release!: (fate: Fault) => void;
  const released = new Promise<Fault>((resolve) => (release = resolve));
  spoilOnce(calls, async (...request) => (await released)(...request));
  return (fate: Fault = (pass) => pass()) => release(fate);
}

export function reset() {
  log.length = 0;
  faults.clear();
}
