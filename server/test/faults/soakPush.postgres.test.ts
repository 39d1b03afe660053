// Real servers are killed while the push webhook hangs, fails or has only just answered.
import { DAY_MS } from '@nearby/core';
import { expect, test } from 'vitest';
import { standInWebhook } from '../notifications/standInWebhook';
import { activityBodyAt, freshStorage, signUpAt, succeeded } from '../support';
import { ROUNDS } from './effort';
import { serverProcesses } from './processes';

/** At least one for each of the webhook's moods. */
const KILLS = Math.max(ROUNDS, 4);
const { serve } = await serverProcesses();
const webhook = await standInWebhook();

test(`no push is lost across ${KILLS} kills and outages`, { timeout: 600_000 }, async () => {
  const env = { ...(await freshStorage()), PUSH_WEBHOOK_URL: webhook.url };
  const [edited, accepted] = [new Set<string>(), new Set<string>()];
  const accept = (response) => {
    accepted.add(webhook.posts.at(-1).activityId);
    response.end();
  };
  const moods = [
    () => undefined,
    (response) => response.writeHead(503).end(),
    (response) => response.destroy(),
    accept,
  ];

  for (let round = 0; round < KILLS; round++) {
    webhook.answer = moods[round % moods.length]!;
    const server = await serve(env);
    const [host, guest] = [await signUpAt(server.url), await signUpAt(server.url)];
    const { id } = await succeeded(
      host.post('/activities', activityBodyAt(new Date(Date.now() + DAY_MS))),
    );
    await succeeded(guest.post(`/activities/${id}/join`));
    await succeeded(guest.post('/devices', { token: guest.id, platform: 'android' }));
    await succeeded(host.patch(`/activities/${id}`, { description: 'Moved indoors' }));
    edited.add(id);
    // Two kills in three come in the middle of the delivery, and the third before it.
    if (round % 3 > 0)
      await expect.poll(() => webhook.posts.map((post) => post.activityId)).toContain(id);
    await server.stop('SIGKILL');
  }

  webhook.answer = accept;
  await Promise.all([serve(env), serve(env)]);
  await expect.poll(() => accepted, { timeout: 300_000, interval: 200 }).toEqual(edited);
});
