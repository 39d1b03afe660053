// Decodes an upload and encodes it afresh: upright, bounded in size, and without metadata.
import { LIMITS } from '@nearby/core';
import { Semaphore } from 'async-mutex';
import { HttpError, invalidField } from '../../platform/http/errors';

const SMALL_SIDE = 800;
// Decoding is the server's largest use of memory.
const decoders = new Semaphore(2);

// Told apart by their first bytes, so that no other decoder (SVG above all) ever sees an upload.
const ACCEPTED = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;

function assertAcceptedFormat(upload: Buffer): void {
  const start = upload.toString('latin1', 0, 12);
  if (ACCEPTED.test(start)) return;
  const message = HEIC.test(start)
    ? 'HEIC photos are not supported. Convert this one to JPEG and try again.'
    : 'That file is not a photo. Choose a JPEG, PNG, WebP, GIF or AVIF image.';
  throw invalidField('file', message, 'unsupported_photo');
}

function damaged(): never {
  throw invalidField('file', 'That photo is damaged or incomplete. Choose another.', 'bad_photo');
}

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

async function encode(upload: Buffer) {
  const { default: sharp } = await import('sharp');
  // Cameras write files with harmless oddities, so a mere warning refuses nothing.
  const photo = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > LIMITS.photo.pixels) {
    const message = `A photo can have at most ${LIMITS.photo.pixels / 1e6} megapixels.`;
    throw new HttpError(413, 'photo_too_large', message);
  }
  const full = await photo
    .resize(within(LIMITS.photo.longestSide))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(damaged);
  const small = await sharp(full).resize(within(SMALL_SIDE)).jpeg({ quality: 72 }).toBuffer();
  return { full, small };
}

export async function encodePhoto(upload: Buffer) {
  assertAcceptedFormat(upload);
  return decoders.runExclusive(() => encode(upload));
}
