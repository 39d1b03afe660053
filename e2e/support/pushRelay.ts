// Stands in for the operator's push webhook. It keeps every post, and a GET lists them.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export async function startPushRelay() {
  const posts: string[] = [];
  const relay = createServer((request, response) => {
    if (request.method === 'GET') return void response.end(`[${posts.join()}]`);
    void text(request).then((post) => {
      posts.push(post);
      response.end();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
}
