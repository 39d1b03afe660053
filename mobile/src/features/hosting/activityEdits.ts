// A host's changes to published activities, kept on the device until they are saved or discarded.
import {
  checkDraft,
  draftOf,
  editBetween,
  type ActivityDetail,
  type ActivityDraft,
} from '@nearby/core';
import { abandonUpload, useAttempts } from '@/data/photos';
import { currentReader } from '@/device/clock';
import { createEdits, differing, isEmpty } from '@/store/edits';

export const { useEdit, editOf, setEdit, changeEdit } = createEdits<ActivityDraft>('activityEdits');

export function discardChanges(activityId: string) {
  abandonUpload(activityId);
  setEdit(activityId, {});
}

/** Keeps what the host changed while a save was under way, and tells whether there is any. */
export function keepUnsaved(saved: ActivityDetail, typed: Partial<ActivityDraft>) {
  const base = draftOf(saved);
  const { fields } = checkDraft({ ...base, ...typed }, currentReader(), saved);
  const isBehind = !fields || !isEmpty(editBetween(saved, fields));
  setEdit(saved.id, isBehind ? differing(typed, base) : {});
  return isBehind || useAttempts.getState()[saved.id]?.localUri !== undefined;
}
