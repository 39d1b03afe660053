import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** The address that links to this server start with. */
export const publicUrlOf = (request: FastifyRequest, { publicUrl }: Settings) =>
  publicUrl ?? `${request.protocol}://${request.host}`;
