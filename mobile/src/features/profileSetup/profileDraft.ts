// The profile as it is filled in. What has not been saved yet stays on the device.
import {
  birthDateProblem,
  fieldMessages,
  profileSchema,
  type Gender,
  type OwnUser,
} from '@nearby/core';
import { abandonUpload } from '@/data/photos';
import { createAccountStore } from '@/store/accountStorage';
import { createEdits } from '@/store/edits';

export interface Draft {
  displayName: string;
  birthDate: string;
  gender: Gender | null;
  languages: string[];
  photoUrl: string | null;
}

export type ProfileField = keyof Draft;
export type Problems = Partial<Record<ProfileField, string>>;

export const draftOf = (me: OwnUser): Draft => ({
  displayName: me.displayName ?? '',
  birthDate: me.birthDate ?? '',
  gender: me.gender,
  languages: me.languages,
  photoUrl: me.photoUrl,
});

export function problemsOf(draft: Draft, today: string): Problems {
  const problems: Problems = fieldMessages(profileSchema.safeParse(draft).error?.issues ?? []);
  if (!draft.gender) problems.gender = 'Choose one of these.';
  if (!draft.birthDate) problems.birthDate = 'Enter your birth date.';
  problems.birthDate ??= birthDateProblem(draft.birthDate, today) ?? undefined;
  return problems;
}

export const { useEdit, editOf, setEdit, changeEdit } = createEdits<Draft>('profileEdit');

export function discardChanges(userId: string) {
  abandonUpload(userId);
  setEdit(userId, {});
}

export const useSetupProgress = createAccountStore('profileSetup', () => ({ step: 1 }));
