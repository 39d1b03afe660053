// Pauses its content while another screen is in front. A browser lays out no covered screen, so a
// list would measure every row as empty, and lose its place.
import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => undefined);

const Pause = ({ children }: { children: ReactNode }) => (useIsFocused() ? children : use(NEVER));

export const WhileShown = ({ children }: { children: ReactNode }) => (
  <Suspense>
    <Pause>{children}</Pause>
  </Suspense>
);
