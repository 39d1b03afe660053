// In a browser, Sentry is downloaded after the app, and only by a build that has a DSN.
// This file runs first of all, and `import()` works only once Expo's runtime is there.
import 'expo';
import { config } from '@/config';

const start = (dsn: string) =>
  import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);

const reporter = config.sentryDsn ? start(config.sentryDsn) : undefined;

export const reportCrash = (error: unknown) => void reporter?.then((report) => report?.(error));
