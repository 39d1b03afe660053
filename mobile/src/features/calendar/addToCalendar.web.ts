// A browser cannot reach the calendar, so it downloads a file that any calendar opens.
import { MINUTE_MS, type Activity } from '@nearby/core';
import { toast } from '@/components';

export async function addToCalendar(activity: Activity) {
  const { calendarFileOf } = await import('@/data/calendarFile');
  const { name, text } = calendarFileOf(activity);
  const href = URL.createObjectURL(new Blob([text], { type: 'text/calendar;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari asks first, and reads the file only after the answer.
  setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE_MS);
  toast.info('Open the downloaded file to add it. It will not follow later changes.');
}
