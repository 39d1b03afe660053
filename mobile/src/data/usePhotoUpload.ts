// Picks, compresses and uploads a photo for a form, whose draft keeps the resulting URL.
import { mediaUri } from '@/api/media';
import { compressPhoto, pickPhoto } from '@/device/photos';
import { currentSignIn } from '@/store/session';
import { abandonUpload, startUpload, useAttempts } from './photos';

export function usePhotoUpload(
  draftId: string,
  url: string | null | undefined,
  onChange: (url: string | null) => void,
) {
  const { localUri, progress, error } = useAttempts((attempts) => attempts[draftId]) ?? {};
  const uploading = progress !== undefined;
  const send = (photo: Promise<string>) => void startUpload(draftId, photo, onChange);

  function problem() {
    if (uploading) return 'Wait a moment for the photo to upload.';
    if (error && url) return 'The new photo was not uploaded. Try again, or keep the earlier one.';
    return error && localUri && 'The photo was not uploaded. Retry, or remove it.';
  }

  return {
    /** What to show: the photo being sent, or the saved one. */
    previewUri: localUri ?? (url ? mediaUri(url) : undefined),
    uploading,
    progress: progress ?? 0,
    error,
    /** Why the form cannot go on: it does not hold the photo that the person chose. */
    problem: problem(),
    pick() {
      const { isOver } = currentSignIn();
      pickPhoto().then(
        (picked) => picked && !isOver() && send(compressPhoto(picked)),
        (cause: Error) => isOver() || send(Promise.reject(cause)),
      );
    },
    /** Present after a failure that sending again can mend. */
    retry: error && localUri ? () => send(Promise.resolve(localUri)) : undefined,
    /** Present after a replacement has failed. */
    keepEarlier: error && url ? () => abandonUpload(draftId) : undefined,
    remove() {
      abandonUpload(draftId);
      onChange(null);
    },
  };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
