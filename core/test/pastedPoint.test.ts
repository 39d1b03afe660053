import fc from 'fast-check';
import { expect, it } from 'vitest';
import { haversineKm, pointOfShortCode, readPastedPoint } from '@nearby/core';

const LISBON = { lat: 38.7223, lon: -9.1393 };
const GOOGLE = 'https://www.google.com/maps';

it.each([
  '38.7223, -9.1393',
  '  38.7223 -9.1393\n',
  '38.7223,-9.1393',
  '(38.7223; −9.1393)',
  '+38.7223/-9.1393',
  '38,7223, -9,1393',
  '38,7223 -9,1393',
  '38,7223,-9,1393',
  '38.7223° N, 9.1393° W',
  '38,72230° N, 9,13930° W',
  '38.7223n 9.1393w',
  '38.7223N9.1393W',
  'N 38.7223 W 9.1393',
  '9.1393 W, 38.7223 N',
  'Latitude: 38.7223, Longitude: -9.1393',
  'lng=-9.1393 lat=38.7223',
  `38°43'20.28"N 9°08'21.48"W`,
  '38º 43′ 20,28″ N, 9º 8′ 21,48″ W',
  `38°43’20.28”, -9°8'21.48''`,
  '38 43 20.28 N 9 8 21.48 W',
  'N 38° 43.338 W 009° 08.358',
  '٣٨٫٧٢٢٣، \u200E-٩٫١٣٩٣',
  '３８．７２２３，－９．１３９３',
  '३८.७२२३, -९.१३९३',
  `${GOOGLE}/place/Marqu%C3%AAs/@38.7,-9.2,15z/data=!4m6!3m5!8m2!3d38.7223!4d-9.1393!16s`,
  `${GOOGLE}/place/B/@38.7,-9.2,15z/data=!1m7!2sA!8m2!3d41.1!4d-8.6!3m5!8m2!3d38.7223!4d-9.1393`,
  `${GOOGLE}/place/38%C2%B043'20.28%22N+9%C2%B008'21.48%22W/@38.7,-9.2,15z`,
  `${GOOGLE}/search/38.7223,+-9.1393?entry=tts`,
  `${GOOGLE}/search/?api=1&query=38.7223%2C-9.1393`,
  `${GOOGLE}/dir/?api=1&origin=41.1,-8.6&destination=38.7223,-9.1393`,
  `${GOOGLE}/dir/41.1,-8.6/38.7223,-9.1393/@39.9,-8.9,8z`,
  `${GOOGLE}/dir/41.1,-8.6/Lisboa/@39.9,-8.9,8z/data=!4m9!1m0!2m2!1d-9.1393!2d38.7223`,
  'maps.google.com/?ll=38.7,-9.2&q=loc:38.7223,-9.1393',
  'Meet here: https://maps.apple.com/?ll=38.7223,-9.1393&q=100%+Coffee',
  'https://maps.apple.com/place?center=38.7,-9.2&coordinate=38.7223,-9.1393&name=Park',
  'https://www.openstreetmap.org/?mlat=38.7223&mlon=-9.1393#map=12/38.7/-9.2',
  'geo:38.7223,-9.1393;u=35',
  'GEO:0,0?q=38.7223,-9.1393(The park)',
  'geo:38.7,-9.2?q=38.7223,-9.1393',
  'https://yandex.ru/maps/?ll=-9.2,38.7&pt=-9.1393,38.7223&z=12',
  'https://yandex.com.tr/harita?whatshere%5Bpoint%5D=-9.1393%2C38.7223',
  'https://www.waze.com/live-map/directions?to=ll.38.722300%2C-9.139300',
  'https://ul.waze.com/ul?ll=38.7223%2C-9.1393&navigate=yes',
  'https://www.bing.com/maps?cp=38.7~-9.2&sp=point.38.7223_-9.1393_Pin',
  'https://short.example/x1 or else geo:38.7223,-9.1393.',
  'The gate (https://maps.google.com/?q=38.7223,-9.1393)',
  'It’s at 38.7223, -9.1393, 7 pm',
  `By the lake: 38°43'20.28"N 9°08'21.48"W!`,
  'Dropped pin\n38.7223, -9.1393\nhttps://maps.app.goo.gl/AbC123',
])('reads %j', (text) => {
  expect({ ...readPastedPoint(text), name: undefined }).toEqual({ point: LISBON });
});

it.each([
  `${GOOGLE}/@38.7223,-9.1393,15z`,
  `${GOOGLE}/search/coffee/@38.7223,-9.1393,15z`,
  'https://www.openstreetmap.org/way/1#map=17/38.7223/-9.1393',
  'https://maps.apple.com/frame?center=38.7223%2C-9.1393&span=0.1,0.1',
  'https://yandex.com/maps/?ll=-9.139300%2C38.722300&z=17',
  'https://www.bing.com/maps?cp=38.7223~-9.1393&lvl=16',
  'https://maps.example/?lng=-9.1393&lat=38.7223',
])('says that %s gives only the middle of its map', (link) => {
  expect(readPastedPoint(link)).toEqual({ point: LISBON, viewOnly: true });
});

it.each([
  ['0°30′S 0°30′W', -0.5, -0.5],
  [`-0°30', -0°30'`, -0.5, -0.5],
  ['52, 13', 52, 13],
  ['52,52,13,405', 52.52, 13.405],
  ['-90, 180', -90, 180],
])('reads %s', (text, lat, lon) => {
  expect(readPastedPoint(text)).toEqual({ point: { lat, lon } });
});

it.each([
  ['91, 10', 'The latitude must be between -90 and 90.'],
  ['91.0,10.0', 'The latitude must be between -90 and 90.'],
  ['geo:10,181', 'The longitude must be between -180 and 180.'],
  [`38°61'N 9°8'W`, 'below 60'],
  ['38,7,9', 'two ways'],
  ['https://maps.app.goo.gl/AbC123', 'A short link holds no coordinates'],
  ['https://maps.apple/p/AbC', 'A short link holds no coordinates'],
  ['https://osm.org/go/b5crq', 'A short link holds no coordinates'],
  ['https://maps.example/?ll=28.97,41.01', 'That link holds no coordinates'],
  ['https://maps.example/google.com/maps/@28.97,41.01,15z?q=28.97,41.01', 'can be sure of'],
])('refuses %s with its cause', (text, cause) => {
  expect(readPastedPoint(text)).toEqual({ problem: expect.stringContaining(cause) });
});

it.each([
  [`${GOOGLE}/place/Fish+%26+Caf%C3%A9/@38.7,-9.2,17z/data=!3d38.7223!4d-9.1393`, 'Fish & Café'],
  ['https://maps.apple.com/?ll=38.7223,-9.1393&q=100%+Coffee', '100% Coffee'],
  ['geo:0,0?q=38.7223,-9.1393(The%20park)', 'The park'],
  ['North gate: 38.7223, -9.1393', 'North gate'],
  ['Meet here: 38.7223, -9.1393', undefined],
  ['Location: 38.7223, -9.1393', undefined],
  ['See you at 38.7223, -9.1393', undefined],
  ['Here East geo:38.7223,-9.1393', 'Here East'],
  ['The gate https://short.example/x1 or geo:38.7223,-9.1393', 'The gate'],
  ['Bar Sol\n38.7223, -9.1393\nhttps://maps.google.com/?q=38.7223,-9.1393', 'Bar Sol'],
  ['\u202A"Meet\u00A0here: <geo:38.7223,-9.1393>"', undefined],
  [`${GOOGLE}/place/38.7223,-9.1393`, undefined],
])('takes the name from %j', (text, name) => {
  expect(readPastedPoint(text)).toEqual({ point: LISBON, name });
});

it.each(['38.7223, -9.1393', 'geo:38.7223,-9.1393'])(
  'keeps the words on both sides of %s',
  (point) => {
    expect(readPastedPoint(`Bar Sol ${point} second floor`)).toEqual({
      point: LISBON,
      name: 'Bar Sol',
      words: 'Bar Sol, second floor',
    });
  },
);

it.each([
  ['Bar Sol\nhttps://maps.app.goo.gl/x\nBeco Alto 3', 'Bar Sol, Beco Alto 3'],
  [`${GOOGLE}/search/Bar+Sol/`, 'Bar Sol'],
  ['Bar Sol\r\nBeco Alto 3, Lisboa\r\nhttps://maps.app.goo.gl/x', 'Bar Sol, Beco Alto 3, Lisboa'],
  ['https://maps.apple.com/?address=Beco%20Alto%203&q=Bar%20Sol', 'Bar Sol, Beco Alto 3'],
  ['Bar Sol https://maps.apple.com/?address=Beco+Alto+3&q=Bar+Sol', 'Bar Sol, Beco Alto 3'],
  ['geo:0,0?q=Rua+Augusta+12', 'Rua Augusta 12'],
  [`${GOOGLE}/place/Lisboa`, 'Lisboa'],
])('searches for the words of %j, which holds no point', (text, search) => {
  expect(readPastedPoint(text)).toEqual({ search });
});

const ZURICH = { lat: 47.365563, lon: 8.524938 };

it.each([
  '8FVC9G8F+6X',
  ' 8fvc9g8f+6x ',
  'https://plus.codes/8FVC9G8F+6X',
  'https://plus.codes/8FVC9G8F%2B6X',
  `${GOOGLE}/place/8FVC9G8F%2B6X`,
])('reads the plus code in %j', (text) => {
  const [lat, lon] = [expect.closeTo(ZURICH.lat, 5), expect.closeTo(ZURICH.lon, 5)];
  expect(readPastedPoint(text)).toEqual({ point: { lat, lon } });
});

it('completes a short plus code by its town', () => {
  expect(readPastedPoint('The pier, 9g8f+6x Zürich, Schweiz')).toEqual({
    shortCode: '9G8F+6X',
    town: 'Zürich, Schweiz',
    words: 'The pier',
  });
  // The second is in the next square of the grid.
  for (const near of [ZURICH, { lat: 46.99, lon: 8.3 }]) {
    for (const code of ['9G8F+6X', '9G8F+6XQ', 'VC9G8F+6X']) {
      expect(haversineKm(pointOfShortCode(code, near)!, ZURICH)).toBeLessThan(0.01);
    }
  }
});

it.each([
  '',
  'Tickets 12.50, 15.00 at the door',
  'C++ club, rooms 22+23',
  'Rua Augusta 12',
  '1100-148',
  '114 55',
  '38,72',
  '38.7223',
  '100 N 200 W',
  '5 E 42',
  '1 N 2 N',
  'St. Mary',
  '東京',
])('leaves %j to the search', (text) => expect(readPastedPoint(text)).toBeNull());

it('reads back every point, with either decimal mark', () => {
  const formatPoint = ({ lat, lon }: typeof LISBON) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  const degrees = (max: number) =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (point) => {
      expect(readPastedPoint(formatPoint(point))).toEqual({ point });
      expect(readPastedPoint(formatPoint(point).replaceAll('.', ','))).toEqual({ point });
    }),
    { seed: 4 },
  );
});
