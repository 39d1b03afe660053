// What all writes to an activity share: each answers with the activity as it now is.
import type { ActivityDetail } from '@nearby/core';
import { defineWrite, type Write } from '@/api/write';
import { readActivity, refreshActivity, storeActivity } from './activities';

interface Change<Input> extends Pick<Write<Input, ActivityDetail>, 'name' | 'subject' | 'send'> {
  /** Whether the activity shows that the change was made. */
  isDone: (activity: ActivityDetail, input: Input) => boolean;
}

export const activityWrite = <Input extends { id: string }>({ isDone, ...change }: Change<Input>) =>
  defineWrite<Input, ActivityDetail>({
    subject: ({ id }) => id,
    async findOut(input) {
      const activity = await readActivity(input.id);
      return isDone(activity, input) && activity;
    },
    store: storeActivity,
    reload: ({ id }) => refreshActivity(id),
    ...change,
  });
