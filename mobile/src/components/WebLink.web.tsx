// A real anchor, so that the keyboard and the browser's own menu work on it.
import { useTheme } from '@/theme';
import type * as Phone from './WebLink';

export const WebLink: typeof Phone.WebLink = ({ url, text }) => (
  <a href={url} target="_blank" rel="noreferrer" style={{ color: useTheme().colors.brand }}>
    {text}
  </a>
);
