// Routes for uploading and fetching photos.
import multipart from '@fastify/multipart';
import { LIMITS } from '@nearby/core';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { HttpError, invalidField, notFound } from '../../platform/http/errors';
import { uploadPhoto } from '../../model/media/photos';
import { readPhoto } from '../../model/media/servedPhotos';

const tooLarge = () =>
  new HttpError(413, 'photo_too_large', `A photo can be at most ${LIMITS.photo.bytes >> 20} MB.`);

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.photo.bytes + LIMITS.jsonBodyBytes) throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw invalidField('file', 'Send one whole photo, as the multipart field "file".');
}

export const mediaRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photo.bytes, files: 1, fields: 8, fieldSize: 1024 },
  });

  serve(app, 'POST /media', async (request) =>
    uploadPhoto(context, request.session.userId, await readUpload(request)),
  );

  serve(app, 'GET /media/:file', async (request, reply) => {
    const photo = await readPhoto(context, `/media/${request.params.file}`);
    if (!photo) throw notFound('That photo is no longer here.');
    return reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=31536000, immutable')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(photo);
  });
};
