// What other features add to the messages screen. Its route hands them in.
import type { Message } from '@nearby/core';
import type { ComponentType, ReactNode } from 'react';

export interface ThreadParts {
  /** Hands its child the function that opens the report sheet. */
  MessageReport: ComponentType<{ message: Message; children: (start: () => void) => ReactNode }>;
}
