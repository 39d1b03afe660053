// Checks that an upload is a photo within the limits, before anything decodes it.
import { LIMITS } from '@nearby/core';
import type { Metadata } from 'sharp';
import { HttpError, invalidField } from '../../platform/http/errors';
import { resizeApart } from './resizeApart';
import { openPhoto, resizePhoto } from './resizePhoto';

/** Decoded, every photo that the app sends is smaller. */
const LARGE_FROM_BYTES = 12_000_000;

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

const tooLarge = (message: string) => new HttpError(413, 'photo_too_large', message);

function decodingOf({ format, isProgressive }: Metadata) {
  if (format === 'heif') return 'avif';
  return ['jpeg', 'png'].includes(format) && !isProgressive ? 'inRows' : 'whole';
}

const decodedSize = ({ width, height, channels, depth }: Metadata) =>
  width * height * channels * (depth === 'uchar' ? 1 : 2);

function assertDecodable(metadata: Metadata): void {
  const { width, height } = metadata;
  const { pixels, uploadedSide, decodedBytes } = LIMITS.photo;
  if (width * height > pixels) {
    throw tooLarge(`A photo can have at most ${pixels / 1e6} megapixels.`);
  }
  if (Math.max(width, height) > uploadedSide) {
    throw tooLarge(`A photo can be at most ${uploadedSide} pixels wide or high.`);
  }
  const room = decodedBytes[decodingOf(metadata)];
  if (decodedSize(metadata) > room) {
    throw tooLarge(
      `A photo of this kind can take at most ${room / 1e6} MB once decoded. Make it smaller, or save it as a plain JPEG.`,
    );
  }
}

export async function encodePhoto(upload: Buffer) {
  assertAcceptedFormat(upload);
  const metadata = await (await openPhoto(upload)).metadata().catch(damaged);
  assertDecodable(metadata);
  const resize = decodedSize(metadata) < LARGE_FROM_BYTES ? resizePhoto : resizeApart;
  return resize(upload, LIMITS.photo.longestSide).catch(damaged);
}
