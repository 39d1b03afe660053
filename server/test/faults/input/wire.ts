// Puts a request on the wire as it is, where fetch would tidy it up or refuse to send it.
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Operation, Parts } from './operations';
import { jsonOf } from './values';

export interface Message {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer | string;
}

export const BOUNDARY = 'boundary';
export const FORM_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

const textOf = (value: unknown) => (typeof value === 'string' ? value : jsonOf(value));

/** A lone surrogate becomes the three bytes that UTF-8 forbids. */
const escaped = (value: unknown) =>
  textOf(value).replace(/[^]/gu, (character) =>
    /\p{Surrogate}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character),
  );

/** Any bytes but the control characters, which would end the header. */
export const headerValue = (value: unknown) =>
  Buffer.from(textOf(value).replace(/\p{Cc}/gu, '\t')).toString('latin1');

export const formPart = (headers: string, content: Uint8Array | string) =>
  Buffer.concat(
    [`--${BOUNDARY}\r\n${headers}\r\n\r\n`, content, '\r\n'].map((p) => Buffer.from(p)),
  );

export const formOf = (parts: Buffer[]) =>
  Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);

const filesOf = (body: unknown) =>
  Object.entries(typeof body === 'object' && body ? body : {}).map(([name, content]) =>
    formPart(
      `Content-Disposition: form-data; name="${name}"; filename="photo.jpg"`,
      content instanceof Uint8Array ? content : textOf(content),
    ),
  );

const given = (fields: object) => Object.entries(fields).filter(([, v]) => v !== undefined);

export function messageOf(operation: Operation, parts: Parts, token: string): Message {
  const { method, template, isUpload } = operation;
  const path = template.replace(/\{(\w+)\}/g, (_, name) => escaped(parts.path[name]));
  const query = given(parts.query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${escaped(value)}`),
  );
  const headers = Object.fromEntries(given(parts.header).map(([n, v]) => [n, headerValue(v)]));
  headers.authorization = `Bearer ${token}`;
  const message = { method, path: `${path}?${query.join('&')}`, headers };
  if (parts.body === undefined) return message;
  headers['content-type'] = isUpload ? FORM_TYPE : 'application/json';
  const body = isUpload ? formOf(filesOf(parts.body)) : jsonOf(parts.body);
  return { ...message, body };
}

export interface Answer {
  status: number;
  /** Undefined unless the answer is JSON. */
  json?: { nextCursor?: string; error?: { code: string; message: string } };
}

export function send(url: string, { body, headers, ...message }: Message) {
  const length = { 'content-length': Buffer.byteLength(body ?? '') };
  return new Promise<Answer>((resolve, reject) => {
    const sent = request(url, { ...message, headers: { ...length, ...headers } }, (response) => {
      const isJson = response.headers['content-type']?.includes('json');
      buffer(response).then((bytes) => {
        const json = isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
        resolve({ status: response.statusCode!, json });
      }, reject);
    });
    sent.on('upgrade', (response, socket) => {
      socket.destroy();
      resolve({ status: response.statusCode! });
    });
    sent.on('error', reject).end(body && Buffer.from(body));
  });
}
