// A patch of the Southern Ocean for each test, since every test shares one server.
import type { NewActivity } from '@nearby/core';
import { screen } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';
import { gps } from '../support/fakes/location';
import { kmNorthOf, newPerson, publish } from '../support/server';

/** The list recycles its cells, so their order in the tree is not their order on the screen. */
const rowOf = (element): number =>
  !element
    ? 0
    : element.props.item && 'index' in element.props
      ? element.props.index
      : rowOf(element.parent);

export async function scene() {
  const here = { lat: randomInt(-6000, -4800) / 100, lon: randomInt(-17_000, 17_000) / 100 };
  const [host, me] = await Promise.all([newPerson(), newPerson()]);
  // Patches may overlap by chance; titles never do.
  const mark = ` #${randomInt(1e9)}`;
  const titled = (title: string) => title + mark;
  const links = () =>
    screen.queryAllByRole('link', { name: new RegExp(mark) }).sort((a, b) => rowOf(a) - rowOf(b));

  return {
    here,
    me,
    titled,
    allowLocation: () => Object.assign(gps, { permission: 'granted', position: here }),
    plant: (title: string, km: number, fields?: Partial<NewActivity>) =>
      publish(host, { title: titled(title), ...kmNorthOf(here, km), ...fields }),
    /** The titles of this scene's cards, in order. */
    listed: () =>
      links().map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(mark)[0]),
  };
}
