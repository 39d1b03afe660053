// In a browser, Sentry is downloaded after the app, and only by a build that has a DSN.
import { config } from '@/config';

const start = (dsn: string) =>
  import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);

const reporter = config.sentryDsn ? start(config.sentryDsn) : undefined;

export const reportCrash = (error: unknown) => void reporter?.then((report) => report?.(error));
