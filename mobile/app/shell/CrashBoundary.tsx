// Reports what throws while drawing, and shows a way on in its place.
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { reportCrash } from '@/device/crashReports';

export function CrashBoundary({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  return (
    <ErrorBoundary
      onError={(error) => reportCrash(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="alert-circle"
          title="Something went wrong"
          message="Nearby could not show this screen."
          action={{ label: 'Try again', onPress: resetErrorBoundary }}
        >
          {onBack && <Button label="Go back" variant="tinted" onPress={onBack} />}
        </EmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
