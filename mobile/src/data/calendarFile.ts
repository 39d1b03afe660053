// An activity as an .ics file. Its times are in UTC, which every calendar reads as the same instant.
import { foldForSearch, toMs, type Activity } from '@nearby/core';
import { createEvent } from 'ics';
import { entryOf } from './activityEntry';

/** A SEQUENCE is a 32-bit number, so it counts the seconds from here. */
const SEQUENCE_START_MS = Date.UTC(2020, 0);
const NAME_LENGTH = 40;
const LINE_BYTES = 75;

/** Otherwise a tiny coordinate is written with an exponent, which the format does not allow. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

function fileNameOf(title: string) {
  const words = [...foldForSearch(title)].slice(0, NAME_LENGTH).join('').trim();
  return `${words.replaceAll(' ', '-') || 'activity'}.ics`;
}

function foldLine(line: string) {
  const utf8 = new TextEncoder();
  let used = 0;
  return line.replace(/[^]/gu, (character) => {
    const size = utf8.encode(character).length;
    used += size;
    if (used <= LINE_BYTES) return character;
    used = 1 + size;
    return `\r\n ${character}`;
  });
}

/** The library folds lines by characters, but the format counts bytes. */
const refold = (text: string) => text.replaceAll('\r\n\t', '').replace(/[^\r\n]+/g, foldLine);

export function calendarFileOf(activity: Activity) {
  const { title, notes, location, startDate, endDate } = entryOf(activity);
  const { value: text } = createEvent({
    productId: '-//Nearby//Activities//EN',
    // With these two, importing a later file replaces the entry and adds no second one.
    uid: `${activity.id}@nearby`,
    sequence: Math.floor((toMs(activity.updatedAt) - SEQUENCE_START_MS) / 1000),
    status: activity.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    title,
    description: notes,
    location,
    geo: { lat: rounded(activity.lat), lon: rounded(activity.lon) },
    start: startDate.getTime(),
    end: endDate.getTime(),
  });
  if (!text) throw new Error('The calendar file could not be written.');
  return { name: fileNameOf(title), text: refold(text) };
}
