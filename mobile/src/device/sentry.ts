// Starts Sentry so that nothing leaves the device without passing the filter.
import * as Sentry from '@sentry/react-native';
import { config } from '@/config';
import { filterCrashReport } from './crashReportFilter';

/** Returns the function that reports an error which the app has caught. */
export function startSentry(dsn: string) {
  Sentry.init({
    dsn,
    environment: config.variant,
    beforeSend: filterCrashReport,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Breadcrumbs hold request URLs with positions, the labels of what was tapped, and log lines.
    maxBreadcrumbs: 0,
    // The native SDKs would send these by themselves, unfiltered.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    enableNativeNagger: false,
  });
  return (error: unknown) => void Sentry.captureException(error);
}
