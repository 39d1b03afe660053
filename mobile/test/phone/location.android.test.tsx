// In a file of its own, since the app remembers until it closes that it has asked.
import { screen } from '@testing-library/react-native';
import { tap } from '../support/actions';
import { gps } from '../support/fakes/location';
import { renderApp } from '../support/renderApp';
import { LISBON, newPerson } from '../support/server';

it('offers the question again after "Only this time" has run out', async () => {
  Object.assign(gps, { permission: 'denied', lapsed: true, position: LISBON });
  renderApp('/', { as: await newPerson() });
  await tap('Continue');
  expect(await screen.findByRole('tab', { name: 'Nearby', selected: true })).toBeOnTheScreen();
});
