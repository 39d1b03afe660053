// Work that runs, with no screen of its own, for as long as someone is signed in.
import { useEffect } from 'react';
import { openSocket } from '@/api/socket';
import { useActivityUpdates } from '@/features/activity/useActivityUpdates';

export function SignedInServices() {
  useEffect(() => openSocket(), []);
  useActivityUpdates();
  return null;
}
