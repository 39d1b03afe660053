// The phone's share sheet. Closing it without sending is not a failure.
import { getRandomValues } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// The library that writes calendar files always draws a random id, and Hermes has no `crypto`.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

/** The link goes in the message, since Android ignores `url`. */
export const shareLink = ({ title, text, url }: Record<'title' | 'text' | 'url', string>) =>
  Share.share({ title, message: `${text}\n${url}` }, { subject: title });

export async function shareCalendarFile({ name, text }: { name: string; text: string }) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar' });
}
