// Shown in place of the app when a screen throws while drawing.
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { reportCrash } from '@/device/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);

  return (
    <EmptyState
      icon="alert-circle"
      title="Something went wrong"
      message="Nearby could not show this screen."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
