// Picks, compresses and uploads a photo for a form, which keeps the resulting URL.
import { LIMITS, type UploadedPhoto } from '@nearby/core';
import { useRef, useState } from 'react';
import { api } from '@/api/client';
import { ApiError, isRetryable } from '@/api/errors';
import { mediaUri } from '@/api/media';
import { compressPhoto, pickPhoto } from './photos';
import { uploadPart } from './uploadPart';

const UNREADABLE = 'That file cannot be read as a photo. Choose a JPEG or PNG picture.';

async function uploadPhoto(uri: string, signal: AbortSignal, report: (progress: number) => void) {
  const { part, bytes } = await uploadPart(uri);
  if (bytes > LIMITS.photo.bytes) {
    const message = `A photo can be at most ${LIMITS.photo.bytes / 2 ** 20} MB.`;
    throw new ApiError(413, { code: 'too_large', message });
  }
  const form = new FormData();
  form.append('file', part);
  return api.post<UploadedPhoto>('/media', form, {
    signal,
    timeout: 90_000,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => report(progress),
  });
}

interface Attempt {
  localUri?: string;
  /** From 0 to 1 while the photo is on its way. */
  progress?: number;
  error?: string;
}

export function usePhotoUpload(
  url: string | null | undefined,
  onChange: (url: string | null) => void,
) {
  const [{ localUri, progress, error }, setAttempt] = useState<Attempt>({});
  const running = useRef<AbortController>(null);

  async function send(photo: Promise<string>) {
    running.current?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    running.current = controller;
    const update = (attempt: Attempt) => {
      if (!signal.aborted) setAttempt(attempt);
    };
    update({ progress: 0 });
    const uri = await photo.catch(() => undefined);
    if (!uri) return update({ error: UNREADABLE });
    update({ localUri: uri, progress: 0 });
    try {
      const uploaded = await uploadPhoto(uri, signal, (sent) =>
        update({ localUri: uri, progress: sent }),
      );
      onChange(uploaded.url);
      update({});
    } catch (cause) {
      const message = cause instanceof ApiError ? cause.message : UNREADABLE;
      update({ localUri: isRetryable(cause) ? uri : undefined, error: message });
    }
    // Progress reports are throttled, so one can still arrive after the outcome.
    controller.abort();
  }

  return {
    /** What to show: the photo being sent, or the saved one. */
    previewUri: localUri ?? (url ? mediaUri(url) : undefined),
    uploading: progress !== undefined,
    progress: progress ?? 0,
    error,
    pick: () =>
      void pickPhoto().then(
        (picked) => (picked ? send(compressPhoto(picked)) : undefined),
        () => setAttempt({ error: UNREADABLE }),
      ),
    /** Present after a failure that sending again can mend. */
    retry: error && localUri ? () => void send(Promise.resolve(localUri)) : undefined,
    remove() {
      running.current?.abort();
      setAttempt({});
      onChange(null);
    },
  };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
