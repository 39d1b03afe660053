// Stands in place of the steps, and says why they cannot be shown.
import type { ComponentProps } from 'react';
import { EmptyState, Header, Screen } from '@/components';

export function HostingStop({
  header,
  ...state
}: ComponentProps<typeof EmptyState> & { header: string }) {
  return (
    <Screen header={<Header back title={header} />}>
      <EmptyState {...state} />
    </Screen>
  );
}
