// Takes a photo from a request. It waits on the disk, so a slow or stalled upload holds no memory.
import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LIMITS } from '@nearby/core';
import type { FastifyRequest } from 'fastify';
import { HttpError, invalidField } from '../../platform/http/errors';
import { encodePhoto } from './encodePhoto';
import type { InTurn } from './uploadTurns';

const tooLarge = () =>
  new HttpError(413, 'photo_too_large', `A photo can be at most ${LIMITS.photo.bytes >> 20} MB.`);

const notOnePhoto = () =>
  invalidField('file', 'Send one whole photo, as the multipart field "file".');

function blameSender(error: NodeJS.ErrnoException): never {
  throw error.syscall === 'write' ? error : notOnePhoto();
}

async function saveUpload(request: FastifyRequest, spool: FileHandle): Promise<void> {
  const part = await request.file().catch(blameSender);
  if (part?.fieldname !== 'file') throw notOnePhoto();
  await writeFile(spool, part.file).catch(blameSender);
  if (part.file.truncated) throw tooLarge();
}

async function readBack(spool: FileHandle): Promise<Buffer> {
  const { size } = await spool.stat();
  return (await spool.read(Buffer.alloc(size), 0, size, 0)).buffer;
}

export async function receivePhoto(request: FastifyRequest, inTurn: InTurn) {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.photo.bytes + LIMITS.jsonBodyBytes) throw tooLarge();
  const name = path.join(tmpdir(), `nearby-upload-${randomUUID()}`);
  const spool = await open(name, 'wx+', 0o600);
  try {
    // Without a name the file ends with its handle, so no crash leaves an original behind.
    await rm(name);
    await saveUpload(request, spool);
    return await inTurn(async () => encodePhoto(await readBack(spool)));
  } finally {
    await spool.close();
  }
}
