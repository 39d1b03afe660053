import { expect, test } from 'vitest';
import { ageGroupOn, birthDateProblem } from '../src';

test.each([
  ['2009-01-07', '2027-01-06', 'You must be 18 or over to use Nearby.'],
  ['2009-01-06', '2027-01-06', null],
  ['2008-02-29', '2026-02-28', 'You must be 18 or over to use Nearby.'],
  ['2008-02-29', '2026-03-01', null],
  ['2027-01-07', '2027-01-06', 'That birth date is in the future.'],
  ['0090-05-01', '2027-01-06', 'Check the year of your birth date.'],
])('born %s, on %s: %s', (birthDate, today, problem) => {
  expect(birthDateProblem(birthDate, today)).toBe(problem);
});

test.each([
  ['2002-01-07', '18-24'],
  ['2002-01-06', '25-34'],
  ['1992-01-06', '35-44'],
  ['1982-01-06', '45-54'],
  ['1972-01-07', '45-54'],
  ['1972-01-06', '55+'],
])('someone born %s is %s on 6 January 2027', (birthDate, group) => {
  expect(ageGroupOn(birthDate, '2027-01-06')).toBe(group);
});
