// The profile as a form, for setting it up and for editing it: what was touched, over the account.
import { profileSchema, type OwnUser } from '@nearby/core';
import { useState } from 'react';
import { ApiError } from '@/api/errors';
import { toast } from '@/components';
import { usePhotoUpload } from '@/data/usePhotoUpload';
import { useToday } from '@/device/clock';
import {
  changeEdit,
  draftOf,
  problemsOf,
  useEdit,
  type Draft,
  type Problems,
  type ProfileField,
} from './profileDraft';

export function useProfileForm(me: OwnUser) {
  const today = useToday();
  const draft = { ...draftOf(me), ...useEdit(me.id) };
  const [errors, setErrors] = useState<Problems>({});
  const [photoChecked, setPhotoChecked] = useState(false);

  function change<Name extends ProfileField>(name: Name, value: Draft[Name]) {
    changeEdit(me.id, { [name]: value });
    setErrors((current) => ({ ...current, [name]: undefined }));
  }

  const photo = usePhotoUpload(me.id, draft.photoUrl, (url) => change('photoUrl', url));

  /** Shows the problems of these fields, and says whether there are none. */
  function check(...names: ProfileField[]) {
    const problems = problemsOf(draft, today);
    const withPhoto = names.includes('photoUrl');
    setPhotoChecked(withPhoto);
    setErrors((current) => ({
      ...current,
      ...Object.fromEntries(names.map((name) => [name, problems[name]])),
    }));
    return names.every((name) => !problems[name]) && !(withPhoto && photo.problem);
  }

  return {
    draft,
    errors: { ...errors, photoUrl: (photoChecked && photo.problem) || errors.photoUrl },
    today,
    photo,
    change,
    check,
    /** The whole profile, or undefined after marking what is wrong with it. */
    checked() {
      if (check('displayName', 'birthDate', 'gender', 'languages', 'photoUrl'))
        return profileSchema.parse(draft);
      toast.error('Not saved yet. Check the marked fields.');
      return undefined;
    },
    showRefusal(error: Error) {
      if (error instanceof ApiError) setErrors(error.fields);
      toast.error(error.message);
    },
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
