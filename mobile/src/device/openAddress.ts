// Hands an address to the browser or the mail app.
import { Linking } from 'react-native';
import { toast } from './toast';

export const openAddress = (url: string) =>
  void Linking.openURL(url).catch(() => toast.error(`No app on this device opens ${url}`));
