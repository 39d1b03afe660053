// Drives the steps for a new or an edited activity: the draft, its errors and the way through.
import {
  checkDraft,
  type ActivityDetail,
  type ActivityDraft,
  type DraftProblems,
  type Scope,
} from '@nearby/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '@/api/errors';
import { toast } from '@/components';
import { usePhotoUpload } from '@/data/usePhotoUpload';
import { currentReader, useReader } from '@/device/clock';
import { NEW_DRAFT } from './draftStore';
import { usePinLookUp } from './place/usePinLookUp';
import { afterNext, problemOn, stepBeside, STEPS, type Progress, type StepName } from './stepOrder';

/** Takes the latest draft, so that a late answer cannot undo what was typed meanwhile. */
export type DraftUpdate = (change: (draft: ActivityDraft) => Partial<ActivityDraft>) => void;

interface Source {
  draft: ActivityDraft;
  update: DraftUpdate;
  progress: Progress;
  setProgress: (progress: Progress) => void;
  /** The activity being edited. */
  saved?: ActivityDetail;
  /** Whether the edit is for its later dates too. */
  scope?: Scope;
}

interface Refused {
  fields: DraftProblems;
  /** A refusal that concerns no one field. */
  message?: string;
}

const NOT_REFUSED: Refused = { fields: {} };

export function useHostingForm({ draft, update, progress, setProgress, saved, scope }: Source) {
  const { step, returnTo } = progress;
  const reader = useReader();
  const [showsProblems, setShowsProblems] = useState(false);
  const [refused, setRefused] = useState(NOT_REFUSED);
  const [touched, setTouched] = useState(false);

  function change(patch: Partial<ActivityDraft> | Parameters<DraftUpdate>[0]) {
    setRefused(NOT_REFUSED);
    setTouched(true);
    update(typeof patch === 'function' ? patch : () => patch);
  }

  const check = checkDraft(draft, reader, saved);
  const photo = usePhotoUpload(saved?.id ?? NEW_DRAFT, draft.photoUrl, (photoUrl) =>
    change({ photoUrl }),
  );
  const photoProblem = photo.problem ? { photoUrl: photo.problem } : {};
  const problems = { ...check.problems, ...(showsProblems && photoProblem), ...refused.fields };

  function go(to: Progress, blocked = false) {
    Keyboard.dismiss();
    setTouched(true);
    setShowsProblems(blocked);
    setProgress(to);
  }

  /** Checks by the clock of this very moment. Answers the fields when all is well. */
  function advance(from: Progress, latest = draft) {
    const now = currentReader();
    useReader.setState(now);
    const fresh = checkDraft(latest, now, saved);
    const { progress: to, blocked } = afterNext(from, { ...fresh.problems, ...photoProblem });
    setRefused(NOT_REFUSED);
    go(to, blocked);
    return photo.problem ? undefined : fresh.fields;
  }

  function showRefusal(error: Error) {
    const isSpots = error instanceof ApiError && error.code === 'spots_taken';
    const fields = isSpots
      ? { spots: error.message }
      : error instanceof ApiError
        ? error.fields
        : {};
    const wrong = STEPS.find((other) => problemOn(other, fields));
    setRefused(wrong ? { fields } : { fields: {}, message: error.message });
    if (wrong) go({ step: wrong, returnTo: 'preview' }, true);
    // The notice may be scrolled out of view.
    else toast.error(error.message);
  }

  const previous = returnTo === 'preview' ? returnTo : stepBeside(step, -1);
  const opensOnPreview = saved !== undefined && step === 'preview';
  const errors: DraftProblems = showsProblems ? problems : {};

  return {
    draft,
    saved,
    scope,
    step,
    reader,
    check,
    /** Everything that is wrong; `errors` is the same, once Next has been refused. */
    problems,
    errors,
    refusal: refused.message,
    touched,
    returnsToPreview: returnTo === 'preview',
    photo,
    lookUp: usePinLookUp(draft, update),
    change,
    next: () => advance(progress),
    /** For a step that one tap settles. */
    answer(patch: Partial<ActivityDraft>) {
      change(patch);
      advance(progress, { ...draft, ...patch });
    },
    toPreview: () => advance({ step, returnTo: 'preview' }),
    back: previous && !opensOnPreview ? () => go({ step: previous, returnTo: null }) : undefined,
    jumpTo: (to: StepName) => go({ step: to, returnTo: 'preview' }, true),
    skipTo: (to: StepName) => go({ step: to, returnTo }),
    showRefusal,
  };
}

export type HostingForm = ReturnType<typeof useHostingForm>;

export interface StepProps {
  form: HostingForm;
}
