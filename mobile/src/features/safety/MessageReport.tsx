// The report sheet for a message, around whatever opens it.
import type { Message } from '@nearby/core';
import type { ReactNode } from 'react';
import { ReportSheet } from './ReportSheet';
import { useReport } from './useReport';

interface Props {
  message: Message;
  children: (start: () => void) => ReactNode;
}

export function MessageReport({ message, children }: Props) {
  const report = useReport(message.author, { message });
  return (
    <>
      {children(report.start)}
      <ReportSheet report={report} />
    </>
  );
}
