// The phone's share sheet. Closing it without sending is not a failure.
import { getRandomValues } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// The library that writes calendar files always draws a random id, and Hermes has no `crypto`.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

/** A link goes in the message, since Android ignores `url`. */
export async function shareText(shared: { title: string; text: string; url?: string }) {
  const { title, text, url } = shared;
  await Share.share({ title, message: url ? `${text}\n${url}` : text }, { subject: title });
}

export async function shareCalendarFile({ name, text }: { name: string; text: string }) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar' });
}
