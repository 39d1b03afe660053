// Reports that have been started and not sent, kept on the device by their target's id.
import { newReportSchema, type NewReport } from '@nearby/core';
import { createEdits } from '@/store/edits';

export const {
  useEdit: useDraft,
  editOf: draftOf,
  changeEdit: changeDraft,
  setEdit: setDraft,
} = createEdits<Pick<NewReport, 'reason' | 'note'>>('reportDrafts');

export const noteProblem = (note: NewReport['note']) =>
  newReportSchema.shape.note.safeParse(note).error?.issues[0]?.message;
