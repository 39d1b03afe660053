// Turns Join into a request. It matters most where guests are given a private address.
import { SwitchRow } from '@/components';
import type { StepProps } from '../useHostingForm';

export function ApprovalSwitch({ form: { draft, change } }: StepProps) {
  const isSuggested = draft.placeVisibility === 'guests' && !draft.approval;
  return (
    <SwitchRow
      title="I approve each guest"
      subtitle={
        isSuggested
          ? 'Suggested. Without it, anyone who taps Join gets the address.'
          : 'People ask to join, and you let them in.'
      }
      value={draft.approval}
      onChange={(approval) => change({ approval })}
    />
  );
}
