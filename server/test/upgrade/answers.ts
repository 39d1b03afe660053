// Asks a server everything that the history's people can see.
import { createHash } from 'node:crypto';
import { httpClient } from '../support/client';

export interface Cast {
  ids: Record<string, string>;
  people: Record<string, { token: string; phone: string }>;
}

/** By question: "hana /me", "onlooker /users/<ben>". A refusal is its status alone. */
export type Answers = Record<string, ReturnType<typeof JSON.parse>>;

/** With "<hana>" in place of her id, and so on, so that a difference can be read. */
export function named<T>({ ids }: Cast, value: T): T {
  const json = Object.entries(ids).reduce(
    (text, [name, id]) => text.replaceAll(id, `<${name}>`),
    JSON.stringify(value),
  );
  return JSON.parse(json);
}

/** A profile is asked for once, so inside an activity its id is enough. */
function withoutProfiles(key: string, value: { id: string } & { id: string }[]) {
  if (key === 'host') return value?.id ?? null;
  return key === 'participants' ? value.map(({ id }) => id) : value;
}

export async function ask(url: string, cast: Cast, questions: string[]) {
  const answers: Answers = {};
  for (const question of questions) {
    const [asker = '', route = ''] = question.split(' ');
    const { status, body, bytes } = await httpClient(url, cast.people[asker]?.token).get(
      route.replace(/<(\w+)>/g, (_, name) => cast.ids[name]!),
    );
    if (status !== 200) answers[question] = { status };
    else if (typeof body === 'object') answers[question] = JSON.parse(`${bytes}`, withoutProfiles);
    else answers[question] = { sha256: createHash('sha256').update(bytes).digest('hex') };
  }
  return named(cast, answers);
}
