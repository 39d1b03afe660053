// Sends sign-in codes: to the operator's own webhook, or under --local to the log.
import { HttpError } from './http/errors';
import type { Log } from './log';
import type { Settings } from './settings';
import { webhookAt } from './webhook';

const WEBHOOK_TIMEOUT_MS = 8000;
const GATEWAY_TIMEOUT = 504;
const LOST_AFTER_CONNECTING = ['UND_ERR_SOCKET', 'ECONNRESET'];

/** The message certainly did not go out. After any other error, it may have. */
export class NotSentError extends Error {}

export interface SmsSender {
  /** Rejects when the message was not handed over. */
  send(to: string, text: string): Promise<void>;
  /** Why nothing can be sent at all, known before any limit is spent on trying. */
  refusal?: HttpError;
}

const loggingSms = (log: Log): SmsSender => ({
  send: async (to, text) => log.info(`SMS to the number ending in ${to.slice(-2)}: ${text}`),
});

function failedToPost(error: Error): never {
  const { code = '' } = Object(error.cause) as NodeJS.ErrnoException;
  if (error.name === 'TimeoutError' || LOST_AFTER_CONNECTING.includes(code)) throw error;
  throw new NotSentError('The SMS webhook could not be reached', { cause: error });
}

export function webhookSms(address: string, timeoutMs = WEBHOOK_TIMEOUT_MS): SmsSender {
  const post = webhookAt(address, timeoutMs);
  return {
    async send(to, text) {
      const { ok, status, body } = await post({ to, text }).catch(failedToPost);
      await body?.cancel();
      const Failure = status === GATEWAY_TIMEOUT ? Error : NotSentError;
      if (!ok) throw new Failure(`The SMS webhook answered ${status}`);
    },
  };
}

export function smsSenderFor({ local, smsWebhookUrl }: Settings, log: Log): SmsSender {
  if (local) return loggingSms(log);
  if (smsWebhookUrl) return webhookSms(smsWebhookUrl);
  const message = 'This server cannot send codes until its operator sets SMS_WEBHOOK_URL.';
  const refusal = new HttpError(503, 'sms_not_configured', message);
  return { refusal, send: () => Promise.reject(refusal) };
}
