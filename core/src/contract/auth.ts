// Signing in with a phone number and a code. `readPhone` normalises the number.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { digitsOnly } from '../text';

const typedPhoneSchema = z.string('Enter your phone number.').max(64, 'That number is too long.');

export const requestCodeSchema = z.object({
  phone: typedPhoneSchema,
  region: z.string().max(8, 'Give the region as its two-letter country code.').optional(),
});
export type RequestCode = z.output<typeof requestCodeSchema>;

export const codeSentSchema = z.object({ phone: z.string(), resendAfterSec: z.number() });
export type CodeSent = z.output<typeof codeSentSchema>;

const CODE_MESSAGE = `Enter the ${LIMITS.code.length}-digit code.`;

export const verifyCodeSchema = z.object({
  phone: typedPhoneSchema,
  code: z.string(CODE_MESSAGE).overwrite(digitsOnly).length(LIMITS.code.length, CODE_MESSAGE),
});
export type VerifyCode = z.output<typeof verifyCodeSchema>;

export const signedInSchema = z.object({ token: z.string(), isNew: z.boolean() });
export type SignedIn = z.output<typeof signedInSchema>;
