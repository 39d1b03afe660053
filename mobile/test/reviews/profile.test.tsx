import { act, render, screen } from '@testing-library/react-native';
import { TrustBadge } from '@/components';
import { tap } from '../support/actions';
import { navigation, renderApp } from '../support/renderApp';
import { newPerson, publishEnded } from '../support/server';

test('a profile shows its totals, and explains the score with them', async () => {
  const [me, mei] = await Promise.all([newPerson(), newPerson()]);
  const tom = await newPerson({ displayName: 'Tom', languages: ['en', 'pt'] });
  const [first, second] = [await publishEnded(tom, [me, mei]), await publishEnded(me, [tom])];
  for (const [author, { id }, stars] of [
    [me, first, 5],
    [me, second, 4],
    [mei, first, 2],
  ] as const) {
    const reviews = [{ revieweeId: tom.id, stars, tags: ['punctual'] }];
    await author.call('POST', `/activities/${id}/reviews`, { reviews });
  }
  renderApp(`/user/${tom.id}`, { as: me });

  await screen.findByText('3.0 stars from 2 people at 2 activities');
  for (const text of [
    '25–34 · English, Portuguese',
    'Phone verified',
    /^Member since \w+ \d{4}$/,
    'Came to 2 of 2',
    'Hosted 1 of them',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('You met at Sunrise hike')).toHaveLength(2);
  for (const label of [
    'Trust score 48 of 100',
    'Punctual: 2',
    '5 stars: 0',
    '4 stars: 1',
    '2 stars: 1',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByLabelText('Edit profile')).toBeNull();

  await tap('How it works');
  for (const text of [
    '1 review of 4 or 5 stars',
    '+3',
    '1 review of 1 or 2 stars',
    '−5',
    'Each person counts once',
  ]) {
    await screen.findByText(text);
  }
  await tap('Close');
  act(() => navigation().navigate('Activity', { id: first.id }));
  await screen.findByText(/^Reviewed by 2 people You met in /);
});

test.each([
  [50, 0, 0, ', new'],
  [56, 2, 0, ''],
  [52, 6, 2, ''],
  [59, 3, 0, ', well reviewed'],
  [45, 1, 1, ', low'],
])(
  'a badge of %i from %i people, %i unhappy, adds "%s"',
  (trustScore, count, negativeCount, word) => {
    const person = { trustScore, ratingCount: count, reviewerCount: count, negativeCount };
    render(<TrustBadge brief person={person} />);
    expect(screen.getByLabelText(`Trust score ${trustScore}${word}`)).toHaveTextContent(
      `${trustScore}`,
    );
  },
);

test('someone without reviews is new beside their 50, and can edit their own profile', async () => {
  const app = renderApp('/profile', { as: await newPerson() });

  await screen.findByLabelText('Trust score 50 of 100');
  expect(screen.getByText('New')).toBeOnTheScreen();
  await tap('Edit profile');
  expect(app.getPathname()).toBe('/profile-edit');
});

test('the profile of someone who blocked you is not available', async () => {
  const [me, tom] = await Promise.all([newPerson(), newPerson()]);
  await tom.call('POST', '/blocks', { userId: me.id });
  renderApp(`/user/${tom.id}`, { as: me });

  await screen.findByText('Profile not available');
});
