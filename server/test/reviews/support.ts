// Scenes for review tests, and the totals that reviews should add up to.
import { endOf, type Activity, type Review } from '@nearby/core';
import { succeeded, type Person, type TestServer } from '../support';

export const signUpMany = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.signUp()));

/** Published with these guests, and not started yet. */
export async function gather(server: TestServer, host: Person, guests: Person[]) {
  const activity = await server.publish(host, { spots: 50 });
  for (const guest of guests) await succeeded(guest.post(`/activities/${activity.id}/join`));
  return activity;
}

/** The clock then stands at the activity's end. */
export async function meet(server: TestServer, host: Person, guests: Person[]) {
  const activity = await gather(server, host, guests);
  server.clock.set(endOf(activity));
  return activity;
}

export const rating = ({ id }: { id: string }, stars = 5, tags: string[] = []) => ({
  revieweeId: id,
  stars,
  tags,
});

export const answer = (author: Person, activity: Activity, batch: object) =>
  author.post(`/activities/${activity.id}/reviews`, batch);

export const review = (author: Person, activity: Activity, ...reviews: unknown[]) =>
  answer(author, activity, { reviews });

export const profileOf = (person: Person) => succeeded(person.get(`/users/${person.id}`));

export const refusalOf = ({ status, body }: Awaited<ReturnType<Person['get']>>) =>
  `${status} ${body.error?.code}`;

/** What account deletion leaves of a person. */
export const erase = (server: TestServer, { id }: Person) =>
  server.db
    .updateTable('users')
    .set({
      status: 'deleted',
      phone: null,
      displayName: null,
      birthDate: null,
      gender: null,
      languages: [],
    })
    .where('id', '=', id)
    .execute();

export const setStatus = (server: TestServer, { id }: Activity, status: Activity['status']) =>
  server.db.updateTable('activities').set({ status }).where('id', '=', id).execute();

/** The specification's formula over the reviews that stand, written without the product's code. */
export function expectedTotals(
  received: (Pick<Review, 'stars' | 'tags'> & { activityId: string })[],
) {
  const stars = received.map((given) => given.stars);
  const points = stars.reduce((sum, count) => sum + [-5, -5, 0, 3, 3][count - 1]!, 50);
  const tags = ['friendly', 'punctual', 'fun', 'trustworthy', 'helpful', 'respectful'] as const;
  return {
    trustScore: Math.max(0, Math.min(100, points)),
    ratingAvg: stars.reduce((sum, count) => sum + count, 0) / (stars.length || 1),
    ratingCount: stars.length,
    reviewerCount: stars.length,
    reviewedActivityCount: new Set(received.map(({ activityId }) => activityId)).size,
    starCounts: Object.fromEntries(
      [1, 2, 3, 4, 5].map((count) => [count, stars.filter((given) => given === count).length]),
    ),
    tagCounts: Object.fromEntries(
      tags.map((tag) => [tag, received.filter((given) => given.tags.includes(tag)).length]),
    ),
  };
}
