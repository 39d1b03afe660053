// A scene for each write that src/data exports: its call, its input, and whether it happened.
import { newActivitySchema, type CallName } from '@nearby/core';
import { compressPhoto, pickPhoto } from '@/device/photos';
import { photoLibrary } from '../support/fakes/photoLibrary';
import {
  activityFields,
  call,
  join,
  newPerson,
  newPhone,
  publish,
  publishEnded,
  server,
  type Person,
} from '../support/server';

interface Scene {
  call: CallName;
  input: unknown;
  /** Left out where the server shows nothing of it. */
  happened?: () => Promise<boolean>;
}

const fails = (answer: Promise<unknown>) =>
  answer.then(
    () => false,
    () => true,
  );

/** Reads a path as the person, and asks the question of the answer. */
const shows = (me: Person, path: string, question) => () =>
  me.call('GET', path).then<boolean>(question);

async function withGuest(me: Person, fields = {}) {
  const [guest, { id }] = await Promise.all([newPerson(), publish(me, fields)]);
  await join(guest, { id });
  return { id, guest: guest.user, path: `/activities/${id}` };
}

const isAllRead = (me: Person) => shows(me, '/notifications', (inbox) => inbox.unreadCount === 0);
const isBen = (me: Person) => shows(me, '/me', (own) => own.displayName === 'Ben');

export const WRITE_CASES: Record<string, (me: Person) => Promise<Scene>> = {
  async sendCode() {
    const phone = newPhone();
    const happened = async () =>
      !(await fails(call(`${server.url}/auth/verify`, 'POST', { phone, code: '123456' })));
    return { call: 'POST /auth/phone', input: phone, happened };
  },
  async verifyCode() {
    const phone = newPhone();
    await call(`${server.url}/auth/phone`, 'POST', { phone });
    return { call: 'POST /auth/verify', input: { phone, code: '123456' } };
  },
  createProfile: async (me) => ({
    call: 'PUT /me',
    input: { displayName: 'Ben', birthDate: '1990-05-01', gender: 'man', languages: ['pt', 'de'] },
    happened: isBen(me),
  }),
  editProfile: async (me) => ({
    call: 'PATCH /me',
    input: { displayName: 'Ben' },
    happened: isBen(me),
  }),
  deleteAccount: async (me) => ({
    call: 'DELETE /me',
    input: null,
    happened: () => fails(me.call('GET', '/me')),
  }),
  async uploadPhoto() {
    photoLibrary.next = { width: 40, height: 30 };
    const uri = await compressPhoto((await pickPhoto())!);
    return { call: 'POST /media', input: { uri, report: () => undefined } };
  },
  registerDevice: async (me) => ({
    call: 'POST /devices',
    input: { token: me.id, platform: 'ios' },
  }),
  publishActivity: async (me) => ({
    call: 'POST /activities',
    input: { fields: newActivitySchema.parse(activityFields()), key: 'first' },
    happened: shows(me, '/me/activities', (list) => list.items.length === 1),
  }),
  async editActivity(me) {
    const { id } = await publish(me);
    const happened = shows(me, `/activities/${id}`, ({ spots }) => spots === 9);
    return { call: 'PATCH /activities/:id', input: { id, edit: { spots: 9 } }, happened };
  },
  async cancelActivity(me) {
    const { id } = await publish(me);
    const happened = shows(me, `/activities/${id}`, ({ status }) => status === 'cancelled');
    return { call: 'POST /activities/:id/cancel', input: { id }, happened };
  },
  async letIn(me) {
    const { path, ...input } = await withGuest(me, { approval: true });
    const happened = shows(me, path, ({ joinedCount }) => joinedCount === 2);
    return { call: 'POST /activities/:id/participants/:userId', input, happened };
  },
  async tellLastGroup(me) {
    const [past, { id }] = await Promise.all([publishEnded(me, []), publish(me)]);
    const happened = shows(me, `/activities/${past.id}`, ({ guestsInvited }) => guestsInvited);
    return { call: 'POST /activities/:id/invitations', input: { id, pastId: past.id }, happened };
  },
  async removeGuest(me) {
    const { path, ...input } = await withGuest(me);
    const happened = shows(me, path, ({ joinedCount }) => joinedCount === 1);
    return { call: 'DELETE /activities/:id/participants/:userId', input, happened };
  },
  async makeMove(me) {
    const { id } = await publish(await newPerson());
    const happened = shows(me, `/activities/${id}`, ({ viewer }) => viewer.state === 'joined');
    return { call: 'POST /activities/:id/join', input: { id, move: 'join' }, happened };
  },
  async sendReviews(me) {
    const guest = await newPerson();
    const { id } = await publishEnded(me, [guest]);
    return {
      call: 'POST /activities/:id/reviews',
      input: {
        id,
        reviews: [{ revieweeId: guest.id, stars: 5, tags: [] }],
        absent: [],
        notMet: [],
        went: true,
        done: true,
      },
      happened: shows(me, `/users/${guest.id}`, ({ ratingCount }) => ratingCount === 1),
    };
  },
  async sendMessage(me) {
    const { id } = await publish(me);
    return {
      call: 'POST /activities/:id/messages',
      input: { activityId: id, text: 'Hello', key: 'first' },
      happened: shows(me, `/activities/${id}/messages`, ({ items }) => items.length === 1),
    };
  },
  async deleteMessage(me) {
    const { id } = await publish(me);
    const thread = `/activities/${id}/messages`;
    return {
      call: 'DELETE /activities/:id/messages/:messageId',
      input: { id, messageId: (await me.call('POST', thread, { text: 'Oops' })).id },
      happened: shows(me, thread, ({ items }) => items.length === 0),
    };
  },
  async markRead(me) {
    await withGuest(me);
    const { items } = await me.call('GET', '/notifications');
    return { call: 'POST /notifications/read', input: [items[0].id], happened: isAllRead(me) };
  },
  async markAllRead(me) {
    await withGuest(me);
    return { call: 'POST /notifications/read', input: null, happened: isAllRead(me) };
  },
  block: async (me) => ({
    call: 'POST /blocks',
    input: (await newPerson()).user,
    happened: shows(me, '/blocks', (list) => list.items.length === 1),
  }),
  async unblock(me) {
    const { user } = await newPerson();
    await me.call('POST', '/blocks', { userId: user.id });
    const happened = shows(me, '/blocks', (list) => list.items.length === 0);
    return { call: 'DELETE /blocks/:userId', input: user, happened };
  },
  saveAlert: async (me) => ({
    call: 'POST /alerts',
    input: { scope: 'global', q: 'zeppelin' },
    happened: shows(me, '/alerts', (list) => list.items.length === 1),
  }),
  removeAlert: async (me) => ({
    call: 'DELETE /alerts/:id',
    input: await me.call('POST', '/alerts', { scope: 'global', q: 'zeppelin' }),
    happened: shows(me, '/alerts', (list) => list.items.length === 0),
  }),
  sendReport: async () => ({
    call: 'POST /reports',
    input: { targetType: 'user', targetId: (await newPerson()).id, reason: 'spam', note: '' },
  }),
};
