// Who may join or wait, and in which order the reasons come.
import { describe, expect, test } from 'vitest';
import {
  admissionRefusal,
  HOUR_MS,
  joinRefusal,
  waitlistRefusal,
  type Joinable,
  type Joiner,
} from '../src';

const now = Date.parse('2027-01-06T12:00:00Z');
const open: Joinable = {
  status: 'published',
  startAt: now + 24 * HOUR_MS,
  spots: 4,
  joinedCount: 2,
  approval: false,
  ageGroups: [],
  genders: [],
  languages: [],
};
const person: Joiner = { state: 'none', ageGroup: '25-34', gender: 'woman', languages: ['en'] };
const full = { joinedCount: 4 };
const spanish = { ...full, languages: ['es'] };
const started = { ...spanish, startAt: now };

type Row = [Partial<Joinable>, Joiner['state'], string | undefined];

describe('joinRefusal', () => {
  test.each<Row>([
    [{}, 'none', undefined],
    [{}, 'left', undefined],
    [{}, 'waiting', undefined],
    [{ startAt: now + 1 }, 'none', undefined],
    [full, 'none', 'full'],
    [full, 'waiting', 'full'],
    [{ approval: true }, 'none', undefined],
    [{ ...full, approval: true }, 'none', 'full'],
    [{ ...full, approval: true }, 'waiting', undefined],
    [{ ...started, approval: true }, 'waiting', 'started'],
    [{ approval: true }, 'removed', 'removed'],
    [spanish, 'none', 'restricted'],
    [spanish, 'removed', 'removed'],
    [started, 'removed', 'started'],
    [started, 'joined', undefined],
    [{ ...started, status: 'cancelled' }, 'removed', 'cancelled'],
    [{ status: 'cancelled' }, 'joined', 'cancelled'],
    [{ status: 'hidden' }, 'none', 'cancelled'],
  ])('%j for someone who is %s: %s', (activity, state, code) => {
    expect(joinRefusal({ ...open, ...activity }, { ...person, state }, now)?.code).toBe(code);
  });
});

describe('waitlistRefusal', () => {
  test.each<Row>([
    [full, 'none', undefined],
    [full, 'waiting', undefined],
    [{ ...full, startAt: now + 2 * HOUR_MS + 1 }, 'left', undefined],
    [{ ...full, startAt: now + 2 * HOUR_MS }, 'none', undefined],
    [{ approval: true }, 'none', undefined],
    [{}, 'none', 'not_full'],
    [full, 'joined', 'already_joined'],
    [full, 'removed', 'removed'],
    [spanish, 'none', 'restricted'],
    [{ ...full, status: 'cancelled' }, 'none', 'cancelled'],
  ])('%j for someone who is %s: %s', (activity, state, code) => {
    expect(waitlistRefusal({ ...open, ...activity }, { ...person, state }, now)?.code).toBe(code);
  });
});

describe('admissionRefusal', () => {
  test.each<[Partial<Joinable>, Joiner | undefined, string | undefined]>([
    [{}, person, undefined],
    [full, person, 'full'],
    [spanish, person, 'restricted'],
    [started, person, 'started'],
    [{}, undefined, 'not_waiting'],
    [started, undefined, 'started'],
  ])('%j for %j: %s', (activity, waiting, code) => {
    expect(admissionRefusal({ ...open, approval: true, ...activity }, waiting, now)?.code).toBe(
      code,
    );
  });
});
