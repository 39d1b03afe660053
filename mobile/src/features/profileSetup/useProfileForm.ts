// The profile as a form, for setting it up and for editing it.
import {
  birthDateProblem,
  fieldMessages,
  profileSchema,
  type Gender,
  type OwnUser,
  type Profile,
} from '@nearby/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import { ApiError, isRetryable } from '@/api/errors';
import { toast } from '@/components';
import { useToday } from '@/device/clock';
import { usePhotoUpload } from '@/device/usePhotoUpload';
import { setMe } from '@/store/session';

interface Draft {
  displayName: string;
  birthDate: string;
  gender: Gender | null;
  languages: string[];
  photoUrl: string | null;
}

export type ProfileField = keyof Draft;
type Problems = Partial<Record<ProfileField, string>>;

const draftOf = (me: OwnUser): Draft => ({
  displayName: me.displayName ?? '',
  birthDate: me.birthDate ?? '',
  gender: me.gender,
  languages: me.languages,
  photoUrl: me.photoUrl,
});

function problemsOf(draft: Draft, today: string): Problems {
  const problems: Problems = fieldMessages(profileSchema.safeParse(draft).error?.issues ?? []);
  if (!draft.gender) problems.gender = 'Choose one of these.';
  if (!draft.birthDate) problems.birthDate = 'Enter your birth date.';
  problems.birthDate ??= birthDateProblem(draft.birthDate, today) ?? undefined;
  return problems;
}

export function useProfileForm(me: OwnUser) {
  const today = useToday();
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(() => draftOf(me));
  const [errors, setErrors] = useState<Problems>({});

  function change<Name extends ProfileField>(name: Name, value: Draft[Name]) {
    setDraft((current) => ({ ...current, [name]: value }));
    setErrors((current) => ({ ...current, [name]: undefined }));
  }

  const photo = usePhotoUpload(draft.photoUrl, (url) => change('photoUrl', url));

  const saving = useMutation({
    mutationFn: (profile: Profile) => api.put<OwnUser>('/me', profile),
    meta: { inlineErrors: true },
    async onSuccess(saved) {
      // An answer still on its way would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: ['me'] });
      await setMe(saved);
      // Names and photos show on activities, and the profile decides which can be joined.
      void queryClient.invalidateQueries();
    },
    onError(error) {
      if (isRetryable(error)) return;
      if (error instanceof ApiError) setErrors(error.fields);
      toast.error(error.message);
    },
  });

  /** Shows the problems of these fields, and says whether there are none. */
  function check(...names: ProfileField[]) {
    const problems = problemsOf(draft, today);
    if (photo.uploading) problems.photoUrl = 'Wait a moment for the photo to upload.';
    if (photo.retry) problems.photoUrl = 'The photo was not uploaded. Retry, or remove it.';
    setErrors((current) => ({
      ...current,
      ...Object.fromEntries(names.map((name) => [name, problems[name]])),
    }));
    return names.every((name) => !problems[name]);
  }

  function save() {
    if (check('displayName', 'birthDate', 'gender', 'languages', 'photoUrl')) {
      saving.mutate(profileSchema.parse(draft));
    } else {
      toast.error('Not saved yet. Check the marked fields.');
    }
  }

  const changed = photo.uploading || JSON.stringify(draft) !== JSON.stringify(draftOf(me));

  return {
    draft,
    errors,
    today,
    photo,
    changed,
    change,
    check,
    save,
    saving: saving.isPending,
    saved: saving.isSuccess,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
