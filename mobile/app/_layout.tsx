export { AppShell as default } from '@/features/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
