// What has been typed or sent and has not arrived, kept on the device until it has.
import type { Outgoing } from '@/data/messages';
import { createAccountStore } from '@/store/accountStorage';

interface Outbox {
  /** The field's text, by activity id. */
  drafts: Record<string, string | undefined>;
  /** Newest first. */
  unsent: Outgoing[];
}

export const useOutbox = createAccountStore<Outbox>('outbox', () => ({ drafts: {}, unsent: [] }));

export const draftOf = (id: string) => useOutbox.getState().drafts[id] ?? '';

export const setDraft = (id: string, text: string) =>
  void useOutbox.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: text || undefined } }));

export const keepUnsent = (message: Outgoing) =>
  void useOutbox.setState(({ unsent }) => ({ unsent: [message, ...unsent] }));

export const dropUnsent = ({ key }: Outgoing) =>
  void useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((one) => one.key !== key) }));
