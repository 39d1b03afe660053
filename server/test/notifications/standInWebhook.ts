// An operator's push webhook, on loopback.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';

export async function standInWebhook() {
  const server = createServer(async (request, response) => {
    const post = await json(request).catch(() => undefined);
    if (!post) return;
    webhook.posts.push(post);
    webhook.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close().closeAllConnections());
  const webhook = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    posts: [],
    answer: (response: ServerResponse): unknown => response.end(),
  };
  return webhook;
}
