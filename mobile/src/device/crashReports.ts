// Crash reports, in a build that has a DSN. Importing this file starts them.
import { config } from '@/config';
import { startSentry } from './sentry';

export const reportCrash = config.sentryDsn ? startSentry(config.sentryDsn) : () => undefined;
