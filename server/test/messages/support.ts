// An activity with people in it, and ways to write in its thread and read it.
import type { Message } from '@nearby/core';
import { succeeded, type Client, type TestServer } from '../support';
import { allPages, inboxOf, scene } from '../support/scene';

export async function threadScene(server: TestServer, cast: Parameters<typeof scene>[1] = {}) {
  const made = await scene(server, { guests: 2, ...cast });
  const thread = `${made.path}/messages`;
  const send = (author: Client, text: string, key?: string) =>
    author.post(thread, { text }, key ? { 'idempotency-key': key } : {});
  return {
    ...made,
    thread,
    send,
    say: (author: Client, text: string, key?: string): Promise<Message> =>
      succeeded(send(author, text, key)),
    /** Newest first. */
    textsFor: async (reader: Client) => (await allPages(reader, thread)).map(({ text }) => text),
    pinnedFor: async (reader: Client) => (await succeeded(reader.get(thread))).pinned?.text,
  };
}

export const messageEntries = async (person: Client) =>
  (await inboxOf(person)).filter(({ type }) => type === 'message');
