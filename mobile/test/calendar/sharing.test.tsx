import { cleanLine, cleanText, type Activity } from '@nearby/core';
import { screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { Share } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { activityLink } from '@/data/activityLink';
import { metaQuery } from '@/data/meta';
import { calendarFileOf } from '@/data/calendarFile';
import { tap } from '../support/actions';
import { sharedFiles } from '../support/fakes/shareSheet';
import { renderApp } from '../support/renderApp';
import { newPerson, publish, server } from '../support/server';

// Hermes has no `crypto`. Babel runs this before the imports.
jest.mock('@/config', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  return jest.requireActual('@/config');
});

const eventsIn = (text: string) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

let activity: Activity;

async function openShareSheet() {
  const host = await newPerson();
  activity = await publish(host, { title: '../Tea, "cake" <b>' });
  renderApp(`/activity/${activity.id}`, { as: host });
  await tap('Share');
}

it('sends the public link in the message, without the place, and shows a failure', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await openShareSheet();
  await waitFor(() => expect(queryClient.getQueryData(['meta'])).toHaveProperty('publicUrl'));
  expect(activityLink('x')).toBe(`${server.url}/a/x`);
  queryClient.setQueryData(
    metaQuery.queryKey,
    (meta) => meta && { ...meta, publicUrl: 'https://nearby.example' },
  );
  await tap(/Send the link/);

  await screen.findByText('Sharing did not work. Try again.');
  expect(share.mock.calls[0][0].message?.split('\n')).toEqual([
    activity.title,
    expect.stringMatching(/Lisbon time$/),
    `https://nearby.example/a/${activity.id}`,
  ]);
});

it('sends a calendar file under a safe name', async () => {
  await openShareSheet();
  await tap(/Send a calendar file/);
  await waitFor(() => expect(sharedFiles).toHaveLength(1));

  const [{ text, ...file }] = sharedFiles;
  expect(file).toEqual({ uri: 'file:///cache/tea-cake-b.ics', mimeType: 'text/calendar' });
  expect(eventsIn(text)[0].summary).toBe(activity.title);
});

it('keeps any text as text in a calendar file', async () => {
  const plain = await publish(await newPerson());
  const marks = fc.constantFrom(...'\\,;:"<>\n\r n', '\\n', '\nEND:VEVENT\nBEGIN:VEVENT\n', '👩‍👩‍👧🇵🇹');
  const unit = fc.oneof(marks, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }));
  const typed = fc.string({ unit, maxLength: 120, size: 'max' }).map((text) => `a${text}z`);

  fc.assert(
    fc.property(typed.map(cleanLine), typed.map(cleanText), (line, description) => {
      const fields = { title: line, placeName: line, address: line, description };
      const file = Buffer.from(calendarFileOf({ ...plain, ...fields }).text).toString();
      expect(file.split('\r\n').filter((row) => Buffer.byteLength(row) > 75)).toEqual([]);
      const events = eventsIn(file);
      expect(events.map((one) => [one.summary, one.location, one.description])).toEqual([
        [line, line, `${description}\n\nLatest details on Nearby: ${activityLink(plain.id)}`],
      ]);
    }),
    { seed: 1, numRuns: 100 },
  );
});
