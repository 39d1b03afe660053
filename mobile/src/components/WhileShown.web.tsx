// Pauses its content while another screen is in front. A browser lays out no covered screen, so a
// list would measure every row as empty, and lose its place.
import { useIsFocused } from '@react-navigation/native';
import { createContext, Suspense, use, type PropsWithChildren } from 'react';

const NEVER = new Promise<never>(() => undefined);

const InFront = createContext(true);

/** Around each screen of the stack. A tab that is out of focus keeps its layout, and needs no pause. */
export const CoverableScreen = ({ children }: PropsWithChildren) => (
  <InFront value={useIsFocused()}>{children}</InFront>
);

const Pause = ({ children }: PropsWithChildren) => (use(InFront) ? children : use(NEVER));

export const WhileShown = ({ children }: PropsWithChildren) => (
  <Suspense>
    <Pause>{children}</Pause>
  </Suspense>
);
