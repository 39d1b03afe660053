import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  alertCentre,
  geohash,
  haversineKm,
  matchesWords,
  STAND_IN_REACH_KM,
  standInPoint,
  timeOfDayAt,
} from '../src';

const blank = { description: '', category: 'other', placeName: '' } as const;

test.each([
  ['Padel, beginners', 'pad', true],
  ['Padel, beginners', '  BEGIN   padel ', true],
  ['Padel, beginners', 'adel', false],
  ['Padel, beginners', 'padel experts', false],
  ['Padel, beginners', 'padels', false],
  ['Padel, beginners', '"padel" & !(beg):*', true],
  ['Padel, beginners', 'p_del', false],
  ['Padel, beginners', 'p%l', false],
  ['Padel, beginners', 'padel 🎾', true],
  ['Padel, beginners', '🎾', false],
  ['Padel🎾', '🎾', true],
  ['Pádel', 'ＰＡＤＥＬ', true],
  ['Cafe', 'cafe\u0301', true],
  ['Fußball', 'fussb', true],
  ['İstanbul’da koşu', 'istanbul kosu', true],
  ['Women’s run', 'womens', true],
  ['Womens run', "women's", true],
  ['L’atelier', 'atelier', true],
  ['E-bike ride', 'ebike', true],
  ['Five-a-side', 'side five', true],
  ['Шахматы в парке', 'ШАХ', true],
  ['Шахматы в парке', 'маты', false],
  ['5 km', '٥', true],
  ['東京でボードゲーム会', 'ゲーム', true],
  ['東京でボードゲーム会', 'ｹﾞｰﾑ 京', true],
  ['東京でボードゲーム会', '会', true],
  ['東京と京都', '東京都', false],
  ['週末padel大会', 'padel', true],
  ['วิ่งตอนเช้า', 'เช้า', true],
])('"%s" searched for "%s" matches: %s', (title, typed, matches) => {
  expect(matchesWords({ ...blank, title }, typed)).toBe(matches);
});

test('the words may come from the title, the description, the category and the place', () => {
  const walk = {
    title: 'Walk',
    description: 'Easy',
    category: 'outdoors',
    placeName: 'Graça',
  } as const;
  expect(matchesWords(walk, 'graca hiking easy walk')).toBe(true);
});

test.each([
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
  ['00:00', 'evening'],
])('%s at the place is %s', (time, part) => {
  expect(timeOfDayAt(`2027-06-12T${time}:00+05:45`, 'Asia/Kathmandu')).toBe(part);
});

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.integer({ min: -180_000, max: 180_000 }).map((thousandths) => thousandths / 1000),
});

test('a stand-in is in the cell of its door, and within the circle that maps draw', () => {
  const property = fc.property(points, (door) => {
    expect(geohash(standInPoint(door), 6)).toBe(geohash(door, 6));
    expect(haversineKm(door, standInPoint(door))).toBeLessThan(STAND_IN_REACH_KM);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an alert’s centre is a point on earth close by, which rounds to itself', () => {
  const property = fc.property(points, (point) => {
    const centre = alertCentre(point);
    expect(haversineKm(point, centre)).toBeLessThan(1.7);
    expect(Math.abs(centre.lon)).toBeLessThanOrEqual(180);
    expect(alertCentre(centre)).toEqual(centre);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
