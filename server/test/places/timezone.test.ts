import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { periodsOf } from '../../../core/src/zoneRules';
import { timezoneAt } from '../../src/model/places/timezone';

test.each([
  ['New York', 'America/New_York', 40.7128, -74.006],
  ['London', 'Europe/London', 51.5074, -0.1278],
  ['Berlin', 'Europe/Berlin', 52.52, 13.405],
  ['Santiago', 'America/Santiago', -33.4489, -70.6693],
  ['Lord Howe Island', 'Australia/Lord_Howe', -31.5285, 159.068],
  ['Kathmandu', 'Asia/Kathmandu', 27.7172, 85.324],
  ['Mumbai', 'Asia/Kolkata', 19.076, 72.8777],
  ["St John's", 'America/St_Johns', 47.5615, -52.7126],
  ['Phoenix', 'America/Phoenix', 33.4484, -112.074],
  ['Tui, Spain', 'Europe/Madrid', 42.0472, -8.6446],
  ['Valenca, Portugal', 'Europe/Lisbon', 42.0281, -8.644],
  ['Amsterdam', 'Europe/Amsterdam', 52.37, 4.9],
  ['Oslo', 'Europe/Oslo', 59.91, 10.75],
  ['Ürümqi, where two zones overlap,', 'Asia/Shanghai', 43.82, 87.6],
  ['The mid-Atlantic', 'Etc/GMT+3', 30, -40],
  ['The North Pole', 'Etc/GMT', 90, 0],
  ['Taveuni, on the 180th meridian,', 'Pacific/Fiji', -16.8, 180],
])('%s is in %s', (_place, zone, lat, lon) => {
  expect(timezoneAt({ lat, lon })).toBe(zone);
});

test('the shipped rules know every zone that a place can have', () => {
  const index = readFileSync('node_modules/geo-tz/data/timezones.geojson.index.json', 'utf8');
  const zones: string[] = JSON.parse(index).timezones;
  expect(zones).toContain('Europe/Amsterdam');
  expect(zones.filter((zone) => periodsOf(zone).length === 0)).toEqual([]);
});
