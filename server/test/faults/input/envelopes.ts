// Ways to spoil what surrounds a request's fields: its method, headers, framing and form parts.
import fc from 'fast-check';
import { odd } from './values';
import { BOUNDARY, FORM_TYPE, formOf, formPart, headerValue, type Message } from './wire';

const HEADERS: Record<string, string[]> = {
  authorization: ['Bearer', 'Bearer a b', 'Basic YTpi'],
  'content-type': [
    ...['application/json; charset=utf-16', 'application/json;;', 'text/plain', '*/*'],
    ...['multipart/form-data', 'multipart/form-data; boundary=', FORM_TYPE, 'multipart/mixed'],
  ],
  'content-encoding': ['gzip'],
  'content-length': ['-1', '1e3', '9'.repeat(30)],
  'transfer-encoding': ['gzip', 'chunked, chunked'],
  accept: ['text/html;q=x'],
  'accept-encoding': ['*;q=0', 'br;q=NaN', 'identity;q=0'],
  'accept-language': ['*', 'x-y-z;q=2'],
  range: ['bytes=9999-', 'bytes=5-1', 'bytes=-0', 'bytes=0-1,4-5', `bytes=0-${'9'.repeat(30)}`],
  'if-match': ['"other"'],
  'if-none-match': ['*'],
  'if-unmodified-since': ['Thu, 01 Jan 1970 00:00:00 GMT'],
  origin: ['null', 'http://[', 'http://localhost:99999'],
  host: ['[', 'localhost:99999', 'localhost/a b'],
  'x-forwarded-for': [',', '::ffff:999.1.1.1', 'fe80::1%', '[::1]:x', '0x7f.1'],
  'x-forwarded-host': ['[', 'a b'],
  'x-forwarded-proto': ['::', 'javascript'],
  'idempotency-key': [' '],
};

const oddText = odd({}, {}, 'photo').map((value) => headerValue(value).slice(0, 2000));

const withHeader = (message: Message) =>
  fc
    .constantFrom(...Object.entries(HEADERS))
    .chain(([name, values]) =>
      fc.tuple(
        fc.constant(name),
        // A length that is merely too long would leave the server waiting for the rest.
        name === 'content-length'
          ? fc.constantFrom(...values)
          : fc.oneof(fc.constantFrom(...values), oddText),
      ),
    )
    .map(([name, value]) => ({ ...message, headers: { ...message.headers, [name]: value } }));

const withMethod = (message: Message) =>
  fc
    .constantFrom('GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS', 'TRACE', 'PROPFIND')
    .map((method) => ({ ...message, method }));

/** Cut short, or with some bytes overwritten. */
export const corrupted = (bytes: Buffer) =>
  fc.oneof(
    fc.nat(bytes.length).map((length) => bytes.subarray(0, length)),
    fc.array(fc.tuple(fc.nat(bytes.length), fc.nat(255)), { minLength: 1 }).map((changes) => {
      const copy = Buffer.from(bytes);
      for (const [at, byte] of changes) copy[at] = byte;
      return copy;
    }),
  );

const withBody = (message: Message) =>
  corrupted(Buffer.from(message.body ?? '{"unexpected":true}')).map((body) => ({
    ...message,
    headers: { 'content-type': 'application/json', ...message.headers },
    body,
  }));

export const spoiled = (message: Message) =>
  fc.oneof(
    { weight: 6, arbitrary: withHeader(message) },
    { weight: 1, arbitrary: withMethod(message) },
    { weight: 2, arbitrary: withBody(message) },
  );

/** Forms with too many parts, parts that are not files, odd names and damaged photos. */
export function oddForm(photo: Buffer) {
  const name = fc.oneof(fc.constantFrom('file', '__proto__', 'file[]'), oddText);
  const filename = fc.oneof(
    fc.constantFrom('', '; filename="a.jpg"', "; filename*=unknown''%ff"),
    oddText.map((text) => `; filename="${text}"`),
  );
  const type = fc.constantFrom('image/jpeg', 'application/json', 'text/plain; charset=none', '');
  const headers = fc.oneof(
    fc.constant('Content-Disposition: form-data; name="file"; filename="a.jpg"'),
    fc
      .tuple(name, filename, type)
      .map(([n, f, t]) => `Content-Disposition: form-data; name="${n}"${f}\r\nContent-Type: ${t}`),
    oddText,
  );
  const content = fc.oneof(corrupted(photo), fc.constantFrom(photo, '', '{', `--${BOUNDARY}`));
  const part = fc.tuple(headers, content).map((pieces) => formPart(...pieces));
  return fc
    .array(part, { maxLength: 12 })
    .map(formOf)
    .chain((form) => fc.oneof(fc.constant(form), corrupted(form)));
}
