// Calls for uploading and fetching photos.
import * as z from 'zod';
import { uploadedPhotoSchema } from '../contract/media';
import type { CallTable } from './call';

export const mediaCalls = {
  'POST /media': {
    summary: 'Upload a photo',
    access: 'account',
    form: z.object({ file: z.file().meta({ description: 'JPEG, PNG, WebP, GIF or AVIF' }) }),
    answer: uploadedPhotoSchema,
  },
  'GET /media/:file': {
    summary: 'Fetch a photo: ID.jpg, or ID-small.jpg for lists',
    access: 'public',
    params: z.object({ file: z.string().regex(/^[\w-]+\.jpg$/) }),
  },
} as const satisfies CallTable;
