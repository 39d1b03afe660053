// Photos. Their URLs are relative to the server, so they outlive a change of its address.
import * as z from 'zod';

const PHOTO_MESSAGE = 'The photo must be one that you uploaded.';

export const photoUrlSchema = z
  .string(PHOTO_MESSAGE)
  .regex(/^\/media\/[\w-]{16,64}\.jpg$/, PHOTO_MESSAGE);

export const uploadedPhotoSchema = z.object({ url: z.string() });
export type UploadedPhoto = z.output<typeof uploadedPhotoSchema>;

/** The size for lists and avatars. */
export const smallPhotoUrl = (url: string) => url.replace(/\.jpg$/, '-small.jpg');

/** The URL that a photo is stored under, from either of its sizes. */
export const fullPhotoUrl = (url: string) => url.replace(/-small\.jpg$/, '.jpg');
