// The overflow menu of someone else's profile: Report and Block.
import type { BlockedPerson } from '@nearby/core';
import { useState } from 'react';
import { IconButton, Row, Sheet } from '@/components';
import { ReportSheet } from './ReportSheet';
import { useBlocking } from './useBlocking';
import { useReport } from './useReport';

export function PersonMenu({ person }: { person: BlockedPerson }) {
  const [open, setOpen] = useState(false);
  const report = useReport(person);
  const blocking = useBlocking(person);
  const choose = (action: () => void) => () => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Block or report"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Block or report">
        <Row
          icon="flag"
          title={`Report ${person.displayName}`}
          subtitle="Tell the moderators what is wrong."
          onPress={choose(report.start)}
        />
        <Row
          danger={!blocking.blocked}
          icon="ban"
          title={blocking.label}
          subtitle={blocking.blocked ? 'See each other again.' : 'Stop seeing each other.'}
          disabled={blocking.busy}
          onPress={choose(blocking.toggle)}
        />
      </Sheet>
      <ReportSheet report={report} />
    </>
  );
}
