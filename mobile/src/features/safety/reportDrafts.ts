// Reports that have been started and not sent, kept on the device by their target's id.
import { newReportSchema, type NewReport, type ReportReason } from '@nearby/core';
import { createAccountStore } from '@/store/accountStorage';

interface Draft {
  reason?: ReportReason;
  note: string;
}

const BLANK: Draft = { note: '' };

const useDrafts = createAccountStore<{ drafts: Record<string, Draft | undefined> }>(
  'reportDrafts',
  () => ({ drafts: {} }),
);

export const useDraft = (targetId: string) => useDrafts(({ drafts }) => drafts[targetId] ?? BLANK);

export const draftOf = (targetId: string) => useDrafts.getState().drafts[targetId] ?? BLANK;

const setDraft = (targetId: string, draft: Draft | undefined) =>
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [targetId]: draft } }));

export const changeDraft = (targetId: string, change: Partial<Draft>) =>
  setDraft(targetId, { ...draftOf(targetId), ...change });

export const discardDraft = (targetId: string) => setDraft(targetId, undefined);

export const noteProblem = (note: NewReport['note']) =>
  newReportSchema.shape.note.safeParse(note).error?.issues[0]?.message;
