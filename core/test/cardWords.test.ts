import { expect, it } from 'vitest';
import {
  formatDistance,
  formatRadius,
  formatStartUnder,
  restrictionLabels,
  splitAtLinks,
  type Restrictions,
} from '../src';

it.each([
  [0, '50 m', '0.1 mi'],
  [0.35, '350 m', '0.2 mi'],
  [3.14, '3.1 km', '2 mi'],
  [12, '12 km', '7.5 mi'],
  [2000, '2,000 km', '1,243 mi'],
])('reads %f km as %s or %s', (km, metric, miles) => {
  expect([formatDistance(km), formatDistance(km, 'mi')]).toEqual([metric, miles]);
});

it('gives a radius in whole units', () => {
  expect([formatRadius(5, 'km'), formatRadius(5, 'mi')]).toEqual(['5 km', '3 mi']);
});

it.each<[Partial<Restrictions>, string[]]>([
  [{}, []],
  [{ genders: ['woman'], languages: ['es'] }, ['Women only', 'Spanish speakers only']],
  [{ genders: ['woman', 'non_binary'] }, ['Women and non-binary people only']],
  [{ ageGroups: ['35-44', '18-24', '25-34'] }, ['Ages 18–44']],
  [{ ageGroups: ['18-24', '45-54', '55+'] }, ['Ages 18–24 or 45+']],
  [{ languages: ['es', 'fr', 'de'] }, ['Spanish, French or German speakers only']],
  [{ languages: ['es', 'fr', 'de', 'it'] }, ['Speakers of Spanish, French or 2 other languages']],
])('labels %j in words that need no cutting', (limits, labels) => {
  const found = restrictionLabels({ ageGroups: [], genders: [], languages: [], ...limits });
  expect(found.map(({ label }) => label)).toEqual(labels);
});

it.each([
  ['Europe/Lisbon', '02:00'],
  ['Asia/Tokyo', '11:00 Tokyo time'],
  ['America/Los_Angeles', 'Wed 6 Jan, 18:00 Los Angeles time'],
])('never says "Today" under the heading of tomorrow, in %s', (zone, words) => {
  const reader = { now: '2027-01-06T10:00:00Z', timeZone: 'Europe/Lisbon', uses24Hours: true };
  expect(formatStartUnder('2027-01-07', '2027-01-07T02:00:00Z', zone, reader)).toBe(words);
});

it.each([
  ['Route: https://example.org/a?b=1&c=2.', ['https://example.org/a?b=1&c=2']],
  [
    '(see www.example.org), or Http://example.com!',
    ['https://www.example.org', 'http://example.com'],
  ],
  ['https://example.org/wiki/Go_(game)\nBring a board', ['https://example.org/wiki/Go_(game)']],
  ['地图https://example.org/路线。再见', ['https://example.org/路线']],
  ['javascript:alert(1) file:///etc awww.nice https:// www.', []],
])('finds the links in %j, and loses no text', (text, urls) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
