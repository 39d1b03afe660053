// The controller of the edit screen. It sends only what changed, since other devices edit too.
import { profileEditSchema, type OwnUser } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useFormWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { editProfile, meQuery } from '@/data/account';
import { useAttempts } from '@/data/photos';
import { differing, isEmpty } from '@/store/edits';
import { discardChanges, draftOf, editOf, setEdit, useEdit, type Draft } from './profileDraft';
import { useProfileForm } from './useProfileForm';

/** Compared as the server would store it: a space after the name is no change. */
const unsavedPart = (edit: Partial<Draft>, me: OwnUser) =>
  differing<Draft>(profileEditSchema.safeParse(edit).data ?? edit, draftOf(me));

export function useProfileEdit(me: OwnUser) {
  useQuery({ ...meQuery, staleTime: 0 });
  const form = useProfileForm(me);
  const changed = !isEmpty(unsavedPart(useEdit(me.id), me)) || form.photo.uploading;
  const [resumed] = useState(changed);
  const [finished, setFinished] = useState(false);

  const save = useFormWrite(
    editProfile,
    () => form.checked() && profileEditSchema.parse(unsavedPart(editOf(me.id), me)),
    {
      onRefused: form.showRefusal,
      onDone(saved) {
        const later = unsavedPart(editOf(me.id), saved);
        setEdit(me.id, later);
        const isAll = isEmpty(later) && !useAttempts.getState()[me.id]?.localUri;
        setFinished(isAll);
        if (isAll) toast.success('Profile saved.');
        else toast.info('Saved, apart from what you changed meanwhile.');
      },
    },
  );

  const discard = () => discardChanges(me.id);
  // A field that was changed and changed back must follow the server again.
  const onClose = useLatestCallback(() => void (changed || save.busy || discard()));
  useEffect(() => onClose, [onClose]);

  return { form, changed, resumed, finished, save, discard };
}
