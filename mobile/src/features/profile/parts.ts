// What other features add to a profile. Its route hands them in.
import type { BlockedPerson } from '@nearby/core';
import type { ComponentType } from 'react';

export interface ProfileParts {
  PersonMenu: ComponentType<{ person: BlockedPerson }>;
  BlockButton: ComponentType<{ person: BlockedPerson }>;
}
