// Routes for uploading and fetching photos.
import multipart from '@fastify/multipart';
import { LIMITS } from '@nearby/core';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { notFound } from '../../platform/http/errors';
import { uploadPhoto } from '../../model/media/photos';
import { readPhoto } from '../../model/media/servedPhotos';
import { receivePhoto } from './receivePhoto';
import { uploadTurns } from './uploadTurns';

export const mediaRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photo.bytes, files: 1, fields: 8, fieldSize: 1024 },
  });

  const admit = uploadTurns();
  serve(app, 'POST /media', (request) => {
    const { userId } = request.session;
    return admit(userId, (inTurn) =>
      uploadPhoto(context, userId, () => receivePhoto(request, inTurn)),
    );
  });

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
