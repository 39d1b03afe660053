// For every route of the API: a valid call, and the status that each kind of caller gets.
import { activityBodyAt, newPhone, PROFILE, type Client } from '../support';
import type { World } from './accessWorld';
import { report, TINY_JPEG } from './support';

/** They call in this order, so that the host's change comes last. `blocked` is blocked by the host. */
export const CALLERS = [
  'nobody',
  'suspended',
  'blocked',
  'stranger',
  'moderator',
  'guest',
  'host',
] as const;

type Call = (caller: Client, world: World, own: Own) => ReturnType<Client['get']>;
type Statuses = number[];

export interface Own {
  phone: string;
  profile: typeof PROFILE;
}

export const nobodysOwn = (): Own => ({ phone: newPhone(), profile: PROFILE });

const everyone = (status: number) => CALLERS.map(() => status);
const signedIn = (...statuses: number[]) => [401, 401, ...statuses];
const members = (status: number) => signedIn(status, status, status, status, status);
const UNLESS_BLOCKED = signedIn(404, 200, 200, 200, 200);
const HOST_ONLY = signedIn(404, 403, 403, 403, 200);
const PARTICIPANTS = signedIn(404, 403, 403, 200, 200);
const MODERATOR_ONLY = signedIn(403, 403, 200, 403, 403);

const get =
  (path: string): Call =>
  (caller) =>
    caller.get(path);
const HERE = 'lat=52.52&lon=13.405';

// prettier-ignore
export const ACCESS: Record<string, [Call, Statuses]> = {
  'GET /health': [get('/health'), everyone(200)],
  'GET /meta': [get('/meta'), everyone(200)],
  'GET /openapi.json': [get('/openapi.json'), everyone(200)],
  'GET /a/{id}': [(c, w) => c.get(`/a/${w.activity.id}`), everyone(200)],
  'GET /media/{file}': [(c, w) => c.get(w.photoUrl), everyone(200)],
  'POST /media': [(c) => c.upload(TINY_JPEG), members(200)],

  'POST /auth/phone': [(c, _, { phone }) => c.post('/auth/phone', { phone }), everyone(200)],
  'POST /auth/verify': [
    async (c, _, { phone }) => {
      await c.post('/auth/phone', { phone });
      return c.post('/auth/verify', { phone, code: '123456' });
    },
    [200, 403, 200, 200, 200, 200, 200],
  ],
  'POST /auth/sign-out': [(c) => c.post('/auth/sign-out'), members(200)],
  'GET /me': [get('/me'), members(200)],
  'PUT /me': [(c, _, own) => c.put('/me', own.profile), members(200)],
  'PATCH /me': [(c) => c.patch('/me', { languages: ['pt'] }), members(200)],
  'DELETE /me': [(c) => c.delete('/me'), members(204)],
  'GET /users/{id}': [(c, w) => c.get(`/users/${w.callers.host.id}`), UNLESS_BLOCKED],

  'GET /activities': [get(`/activities?${HERE}`), members(200)],
  'GET /activities/closest': [get(`/activities/closest?${HERE}`), members(200)],
  'GET /activities/count': [get(`/activities/count?${HERE}`), members(200)],
  'GET /activities/map': [get(`/activities/map?${HERE}`), members(200)],
  'GET /activities/{id}/preview': [(c, w) => c.get(`${w.path}/preview`), everyone(200)],
  'GET /alerts': [async (c, w) => {
    await c.post('/alerts', { hostId: w.bystander.id });
    return c.get('/alerts');
  }, members(200)],
  'POST /alerts': [(c, w) => c.post('/alerts', { hostId: w.callers.host.id }), signedIn(404, 201, 201, 201, 400)],
  'DELETE /alerts/{id}': [(c, w) => c.delete(`/alerts/${w.activity.id}`), members(204)],
  'GET /activities/{id}': [(c, w) => c.get(w.path), UNLESS_BLOCKED],
  'GET /me/activities': [get('/me/activities'), members(200)],
  'GET /me/published': [get('/me/published?key=key'), signedIn(404, 404, 404, 404, 200)],
  'POST /activities': [(c, w) => c.post('/activities', activityBodyAt(new Date(w.activity.startAt))), members(201)],
  'PATCH /activities/{id}': [(c, w) => c.patch(w.path, { title: 'Evening hike' }), HOST_ONLY],
  'POST /activities/{id}/cancel': [(c, w) => c.post(`${w.path}/cancel`), HOST_ONLY],
  'POST /activities/{id}/invitations': [(c, w) => c.post(`${w.path}/invitations`, { pastId: w.past.id }), HOST_ONLY],
  'POST /activities/{id}/participants/{userId}': [(c, w) => c.post(`${w.path}/participants/${w.bystander.id}`), HOST_ONLY],
  'DELETE /activities/{id}/participants/{userId}': [(c, w) => c.delete(`${w.path}/participants/${w.bystander.id}`), HOST_ONLY],
  'POST /activities/{id}/join': [(c, w) => c.post(`${w.path}/join`), UNLESS_BLOCKED],
  'POST /activities/{id}/leave': [(c, w) => c.post(`${w.path}/leave`), signedIn(404, 200, 200, 200, 409)],
  'POST /activities/{id}/waitlist': [
    async (c, w) => {
      await w.callers.host.patch(w.path, { spots: 3 });
      return c.post(`${w.path}/waitlist`);
    },
    signedIn(404, 200, 200, 409, 409),
  ],
  'DELETE /activities/{id}/waitlist': [(c, w) => c.delete(`${w.path}/waitlist`), UNLESS_BLOCKED],
  'GET /me/reviews': [get('/me/reviews'), members(200)],
  'GET /activities/{id}/reviews': [(c, w) => c.get(`/activities/${w.past.id}/reviews`), PARTICIPANTS],
  'POST /activities/{id}/reviews': [
    (c, w) => c.post(`/activities/${w.past.id}/reviews`, { reviews: [{ revieweeId: w.bystander.id, stars: 5, tags: [] }] }),
    PARTICIPANTS,
  ],

  'GET /activities/{id}/messages': [(c, w) => c.get(`${w.path}/messages`), PARTICIPANTS],
  'POST /activities/{id}/messages': [(c, w) => c.post(`${w.path}/messages`, { text: 'Hi' }), signedIn(404, 403, 403, 201, 201)],
  'DELETE /activities/{id}/messages/{messageId}': [(c, w) => c.delete(`${w.path}/messages/${w.message.id}`), signedIn(404, 403, 403, 403, 204)],

  'GET /places': [get('/places?q=Berlin'), members(200)],
  'GET /places/reverse': [get(`/places/reverse?${HERE}`), members(200)],
  'GET /places/towns': [get('/places/towns?south=52&west=13&north=53&east=14'), members(200)],

  'GET /notifications': [get('/notifications'), members(200)],
  'POST /notifications/read': [(c) => c.post('/notifications/read'), members(200)],
  'POST /devices': [(c) => c.post('/devices', { token: 'phone-1', platform: 'ios' }), members(204)],

  'GET /blocks': [get('/blocks'), members(200)],
  'POST /blocks': [(c, w) => c.post('/blocks', { userId: w.callers.host.id }), signedIn(204, 204, 204, 204, 400)],
  'DELETE /blocks/{userId}': [(c, w) => c.delete(`/blocks/${w.callers.blocked.id}`), members(204)],
  'POST /reports': [(c, w) => report(c, w.activity), signedIn(204, 204, 204, 204, 400)],

  'GET /moderation/reports': [get('/moderation/reports'), MODERATOR_ONLY],
  'POST /moderation/reports/{id}': [(c, w) => c.post(`/moderation/reports/${w.openReport.id}`, { action: 'hide' }), MODERATOR_ONLY],
  'GET /moderation/actions': [get('/moderation/actions'), MODERATOR_ONLY],
  'POST /moderation/actions/{id}/undo': [(c, w) => c.post(`/moderation/actions/${w.suspension.id}/undo`), MODERATOR_ONLY],
};
