// Tells the host where those who wait stand.
import { formatAgo, isLastCall, LIMITS, type ActivityDetail } from '@nearby/core';
import { Notice } from '@/components';
import { useReader } from '@/device/clock';

const WHO_WAS_TOLD = ['', 'The person waiting was', 'Both people waiting were'];

export function WaitlistNotice({ activity }: { activity: ActivityDetail }) {
  const reader = useReader();
  const { spotOfferedAt, waitlistCount, joinedCount, spots, approval } = activity;

  if (spotOfferedAt) {
    return (
      <Notice
        tone="warning"
        icon="flash"
        title={`A spot opened ${formatAgo(spotOfferedAt, reader).toLowerCase()}`}
        message={`${WHO_WAS_TOLD[waitlistCount] ?? 'Everyone waiting was'} told. The first to tap gets it.`}
      />
    );
  }
  if (joinedCount < spots) return null;
  const withoutApproval = isLastCall(activity, reader.now)
    ? 'If a spot opens, everyone waiting is told.'
    : `A free spot goes to the first in line, until ${LIMITS.lastCallHours} hours before the start.`;
  return (
    <Notice
      title="Every spot is taken"
      message={
        approval ? 'Edit the activity to add spots, and let more people in.' : withoutApproval
      }
    />
  );
}
