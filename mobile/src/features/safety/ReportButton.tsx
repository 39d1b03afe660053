// The flag on an activity's photo, for everyone but its host.
import type { Activity } from '@nearby/core';
import { IconButton } from '@/components';
import { useMe } from '@/store/session';
import { ReportSheet } from './ReportSheet';
import { useReport } from './useReport';

export function ReportButton({ activity }: { activity: Activity }) {
  const report = useReport(activity.host, { activity });
  if (useMe()?.id === activity.hostId) return null;
  return (
    <>
      <IconButton icon="flag-outline" label="Report" variant="photo" onPress={report.start} />
      <ReportSheet report={report} />
    </>
  );
}
