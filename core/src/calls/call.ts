// How the contract describes one HTTP call.
import * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Call {
  summary: string;
  /** Left out, the call is for members: signed in, with a saved profile. `account` needs no profile. */
  access?: 'public' | 'account' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  /** JSON. */
  body?: z.ZodType;
  /** A multipart body. */
  form?: z.ZodType;
  /** Left out where the answer is a file. */
  answer?: z.ZodType;
  /** Left out, 200. */
  status?: 201 | 204;
}

/** Calls are named by method and path, such as `POST /activities/:id/join`. */
export type CallTable = Record<`${Method} /${string}`, Call>;

export const noContent = { status: 204, answer: z.null() } as const;
