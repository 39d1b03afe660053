// Junk for the socket, in Socket.IO's wire format: a packet's type, then an optional id, then JSON.
import fc from 'fast-check';
import { corrupted } from './envelopes';
import { jsonOf, odd } from './values';
import type { Message } from './wire';

const value = odd({}, {}, crypto.randomUUID()).map((junk) => jsonOf(junk).slice(0, 4000));
const event = fc.constantFrom('activity.watch', 'activity.unwatch', 'error', 'disconnect', '');

const packet = fc.oneof(
  fc.tuple(event, value).map(([name, junk]) => `21["${name}",{"activityId":${junk}}]`),
  fc.tuple(event, value).map(([name, junk]) => `2["${name}",${junk},${junk}]`),
  fc.tuple(fc.nat(7), value).map(([type, junk]) => `${type}[${junk}]`),
  value.map((junk) => `0{"token":${junk}}`),
  fc.constantFrom('0/other,', '1', '3999[]', '51-["a",{"_placeholder":true,"num":9}]'),
  fc.constantFrom(`2["${'x'.repeat(5000)}"]`, `2${'['.repeat(2000)}${']'.repeat(2000)}`),
  corrupted(Buffer.from('21["activity.watch",{}]')).chain((bytes) =>
    fc.constantFrom<Buffer | string>(bytes, bytes.toString()),
  ),
);

export const junkPackets = fc.array(packet, { minLength: 1, maxLength: 3 });

const UPGRADE = {
  connection: 'upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': 'AAAAAAAAAAAAAAAAAAAAAA==',
};

export const junkHandshake = fc
  .tuple(
    fc.constantFrom('EIO', 'transport', 'sid', 'j'),
    value,
    fc.constantFrom(...Object.keys(UPGRADE), 'origin', 'sec-websocket-protocol'),
  )
  .map(([parameter, junk, header]): Message => {
    const query = { EIO: '4', transport: 'websocket', [parameter]: junk.replaceAll('"', '') };
    const path = `/socket.io/?${new URLSearchParams(query)}`;
    return { method: 'GET', path, headers: { ...UPGRADE, [header]: ',' } };
  });
