// The fixture is what release 0.1.0 left in a device's storage. It is never made again.
import { expect, test } from 'vitest';
import { SAVED_ANSWERS } from '../src';
import device from './fixtures/device-0.1.0.json';

const savedUnder = (key: string) =>
  device['nearby.account.queries'].clientState.queries.find(({ queryHash }) =>
    queryHash.includes(`"${key}"`),
  )!.state.data;

test.each([
  ['me', device['nearby.account.me']],
  ['meta', savedUnder('meta')],
  ['profile', savedUnder('users')],
  ['search', { items: savedUnder('saved').items }],
  ['upcoming', savedUnder('upcoming')],
  ['past', savedUnder('past')],
  ['inbox', savedUnder('inbox')],
  ['reviewSheet', savedUnder('reviews')],
  ['blocks', savedUnder('blocks')],
])(
  'savedAnswers.ts has a value for every field that "%s" has gained since 0.1.0',
  (name, saved) => {
    expect(SAVED_ANSWERS[name].parse(saved)).toMatchObject(saved);
  },
);
