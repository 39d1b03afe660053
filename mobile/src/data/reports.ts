// Reports to the moderators.
import type { NewReport } from '@nearby/core';
import { defineWrite } from '@/api/write';

export const sendReport = defineWrite<NewReport, null>({
  name: 'sendReport',
  subject: ({ targetId }) => targetId,
  send: (body, call) => call('POST /reports', { body }),
  // The same reason and note count once.
  findOut: 'resend',
});
