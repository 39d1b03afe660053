import { act, screen, waitFor } from '@testing-library/react-native';
import { tap, type } from '../support/actions';
import { bodies, refuse, spoilOnce } from '../support/fakes/network';
import { navigation, renderApp } from '../support/renderApp';
import { join, newPerson, publish } from '../support/server';
import { answer } from './answer';

const NOTE = 'Note (optional)';

async function scene() {
  const [me, tom] = await Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);
  const activity = await publish(tom);
  return { me, tom, activity, reports: () => bodies('POST /reports') };
}

afterEach(() => jest.restoreAllMocks());

test('a report needs a reason and at most 500 characters, and then offers Block', async () => {
  const { me, activity, reports } = await scene();
  renderApp(`/activity/${activity.id}`, { as: me });
  await tap('Report');
  await tap('Submit');
  await screen.findByText('Choose a reason.');
  await tap('Spam', 'radio');
  await type(NOTE, '🙁'.repeat(501));
  await tap('Submit');
  await screen.findByText('The note can have at most 500 characters.');

  const note = '🙁'.repeat(500);
  await type(NOTE, note);
  await tap('Submit');
  await screen.findByText('Report sent');
  expect(reports()).toEqual([
    { targetType: 'activity', targetId: activity.id, reason: 'spam', note },
  ]);

  await tap('Block Tom');
  await answer('Block Tom?', 'Block');
  await screen.findByText('This activity is not available');
});

test('what was typed outlives a failure and a closed sheet, until it is discarded', async () => {
  const { me, activity } = await scene();
  renderApp(`/activity/${activity.id}`, { as: me });
  await tap('Report');
  await tap('Unsafe', 'radio');
  await type(NOTE, 'A cliff at night');
  spoilOnce('POST /reports', refuse(503, 'Try again in a moment.'));
  await tap('Submit');
  await screen.findByText('Not sent yet. What you wrote is kept.');

  await tap('Close');
  await tap('Report');
  expect(await screen.findByLabelText(NOTE)).toHaveDisplayValue('A cliff at night');
  expect(screen.getByRole('radio', { name: 'Unsafe' })).toBeChecked();

  await tap('Cancel');
  await tap('Discard');
  await waitFor(() => expect(screen.queryByLabelText(NOTE)).not.toBeOnTheScreen());
  await tap('Report');
  expect(await screen.findByLabelText(NOTE)).toHaveDisplayValue('');
});

test('someone who hides behind a block can be reported from a shared activity', async () => {
  const { me, tom, activity, reports } = await scene();
  await join(me, activity);
  await tom.call('POST', '/blocks', { userId: me.id });
  renderApp(`/activity/${activity.id}`, { as: me });
  await tap(/Hosted by Tom/, 'link');
  await screen.findByText('Profile not available');
  await tap('Block or report');
  await tap(/^Report Tom/);
  await tap('Harassment', 'radio');
  await tap('Submit');

  await screen.findByText('Report sent');
  expect(reports()).toMatchObject([{ targetType: 'user', targetId: tom.id }]);
});

test('nobody is offered to report their own activity or profile', async () => {
  const { tom, activity } = await scene();
  renderApp(`/activity/${activity.id}`, { as: tom });
  await screen.findByText('Hosted by Tom');
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  act(() => navigation().navigate('User', { id: tom.id }));
  await screen.findByText('Trust score');
  expect(screen.queryByRole('button', { name: 'Block or report' })).toBeNull();
});

test('a host who has deleted their account can be reported, and then blocked', async () => {
  const { me, tom, activity } = await scene();
  await join(me, activity);
  await tom.call('DELETE', '/me');
  renderApp(`/activity/${activity.id}`, { as: me });
  await tap('Report');
  await tap('Unsafe', 'radio');
  await tap('Submit');
  await tap('Block Deleted account');
  await answer('Block Deleted account?', 'Block');

  await screen.findByText('Deleted account is blocked.');
  expect(await me.call('GET', '/blocks')).toMatchObject({ items: [{ id: tom.id }] });
});
