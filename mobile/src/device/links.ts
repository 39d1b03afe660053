// The last link that opened the app. Expo keeps it, also while nobody is signed in to follow it.
export { clearInitialURL as forgetLink, getLinkingURL as openedLink } from 'expo-linking';

/** What stands before a screen's own path. */
export const LINK_ROOT = '';
