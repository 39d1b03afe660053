// One of each kind of caller, around a host's coming activity and a past one.
import { DAY_MS, HOUR_MS, type Gender } from '@nearby/core';
import { PROFILE, succeeded, type TestServer } from '../support';
import { appoint, report, uploadPhoto } from './support';

async function signUp(server: TestServer, displayName: string, year: number, gender: Gender) {
  const profile = { ...PROFILE, displayName, birthDate: `${year}-03-17`, gender };
  return { ...(await server.signUp(profile)), profile };
}

export async function makeWorld(server: TestServer) {
  const [suspended, blocked, stranger, moderator, guest, host, bystander] = await Promise.all([
    signUp(server, 'Suspended', 1981, 'man'),
    signUp(server, 'Blocked', 1982, 'man'),
    signUp(server, 'Stranger', 1983, 'woman'),
    signUp(server, 'Moderator', 1984, 'woman'),
    signUp(server, 'Guest', 1985, 'prefer_not_to_say'),
    signUp(server, 'Host', 1986, 'non_binary'),
    signUp(server, 'Bystander', 1987, 'non_binary'),
  ]);
  const photoUrl = await uploadPhoto(host);
  const past = await server.publish(host, { startAt: server.clock.in(HOUR_MS), durationMin: 15 });
  const fields = server.activityBody({ startAt: server.clock.in(30 * DAY_MS), spots: 8, photoUrl });
  const activity = await succeeded(host.post('/activities', fields, { 'idempotency-key': 'key' }));
  for (const { id } of [past, activity]) {
    for (const person of [guest, bystander, suspended]) {
      await succeeded(person.post(`/activities/${id}/join`));
    }
  }
  server.clock.advance(2 * HOUR_MS);

  await succeeded(host.post('/blocks', { userId: blocked.id }));
  const desk = await appoint(server, moderator);
  const suspension = await desk.suspend(suspended);
  await succeeded(report(guest, activity));
  const openReport = await desk.openCase(activity);

  const callers = { suspended, blocked, stranger, moderator, guest, host };
  const path = `/activities/${activity.id}`;
  const message = await succeeded(bystander.post(`${path}/messages`, { text: 'Hello' }));
  return { callers, bystander, message, activity, path, past, photoUrl, suspension, openReport };
}

export type World = Awaited<ReturnType<typeof makeWorld>>;
