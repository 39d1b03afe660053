// Shown in place of the app when a screen throws while drawing.
import type { ErrorBoundaryProps } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <EmptyState
      icon="alert-circle"
      title="Something went wrong"
      message="Nearby could not show this screen."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
