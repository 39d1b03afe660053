// The toggles by which a device chooses its notifications.
import type { NotificationType } from './vocabulary';

export const TOPICS = ['reminders', 'changes', 'messages', 'joins', 'reviews', 'alerts'] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_OF: Record<NotificationType, Topic> = {
  edited: 'changes',
  cancelled: 'changes',
  removed: 'changes',
  match: 'alerts',
  message: 'messages',
  promoted: 'changes',
  restored: 'changes',
  blockedJoined: 'changes',
  declined: 'changes',
  spotOpen: 'changes',
  joined: 'joins',
  left: 'joins',
  invited: 'alerts',
  seriesStopped: 'changes',
  requested: 'joins',
  reminder: 'reminders',
  reviewPrompt: 'reviews',
  reviewSummary: 'reviews',
};
