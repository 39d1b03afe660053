// Uploading photos. An upload belongs to a form's draft: it outlasts the screen, but not the draft.
import { LIMITS, type UploadedPhoto } from '@nearby/core';
import { create } from 'zustand';
import { ApiError, isRetryable } from '@/api/errors';
import { defineWrite, perform } from '@/api/write';
import { uploadPart } from '@/device/uploadPart';
import { onSignOut } from '@/store/accountStorage';

const UNREADABLE = 'That file cannot be read as a photo. Choose a JPEG or PNG picture.';

interface Upload {
  uri: string;
  signal: AbortSignal;
  report: (progress: number) => void;
}

export const uploadPhoto = defineWrite<Upload, UploadedPhoto>({
  name: 'uploadPhoto',
  async send({ uri, signal, report }, call) {
    const { part, bytes } = await uploadPart(uri);
    if (bytes > LIMITS.photo.bytes) {
      const message = `A photo can be at most ${LIMITS.photo.bytes / 2 ** 20} MB.`;
      throw new ApiError(413, { code: 'too_large', message });
    }
    const form = new FormData();
    form.append('file', part);
    return call('POST /media', {
      form,
      signal,
      timeout: 90_000,
      onUploadProgress: ({ progress = 0 }) => report(progress),
    });
  },
  findOut: null,
});

interface Attempt {
  controller: AbortController;
  localUri?: string;
  /** From 0 to 1 while the photo is on its way. */
  progress?: number;
  error?: string;
}

/** The upload that is under way or has failed, by the id of its draft. */
export const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

export function abandonUpload(draftId: string) {
  useAttempts.getState()[draftId]?.controller.abort();
  useAttempts.setState({ [draftId]: undefined });
}

onSignOut(() => Object.keys(useAttempts.getState()).forEach(abandonUpload));

export async function startUpload(
  draftId: string,
  photo: Promise<string>,
  onUploaded: (url: string) => void,
) {
  abandonUpload(draftId);
  const controller = new AbortController();
  const { signal } = controller;
  const update = (attempt: Omit<Attempt, 'controller'>) => {
    if (!signal.aborted) useAttempts.setState({ [draftId]: { ...attempt, controller } });
  };
  update({ progress: 0 });
  const uri = await photo.catch(() => undefined);
  if (!uri) return update({ error: UNREADABLE });

  const report = (progress: number) => update({ localUri: uri, progress });
  report(0);
  try {
    const { url } = await perform(uploadPhoto, { uri, signal, report });
    if (signal.aborted) return;
    onUploaded(url);
    abandonUpload(draftId);
  } catch (cause) {
    const error = cause instanceof ApiError ? cause.message : UNREADABLE;
    update({ localUri: isRetryable(cause) ? uri : undefined, error });
    // Progress reports are throttled, so one can still arrive after the outcome.
    controller.abort();
  }
}
