// Sends sign-in codes: to the operator's own webhook, or under --local to the log.
import { HttpError } from './http/errors';
import type { Log } from './log';
import type { Settings } from './settings';

const WEBHOOK_TIMEOUT_MS = 8000;

export interface SmsSender {
  /** Rejects when the message was not handed over. */
  send(to: string, text: string): Promise<void>;
  /** Why nothing can be sent at all, known before any limit is spent on trying. */
  refusal?: HttpError;
}

const loggingSms = (log: Log): SmsSender => ({
  send: async (to, text) => log.info(`SMS to the number ending in ${to.slice(-2)}: ${text}`),
});

export function webhookSms(address: string, timeoutMs = WEBHOOK_TIMEOUT_MS): SmsSender {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses an address that holds a password, and would quote it in the error.
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }
  return {
    async send(to, text) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS webhook answered ${response.status}`);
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
