// A host's calls to the server. Each answers the activity as it now is.
import {
  editBetween,
  type ActivityDetail,
  type ActivityEdit,
  type ActivityFields,
} from '@nearby/core';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';

export const editActivity = (id: string, edit: ActivityEdit) =>
  api.patch<ActivityDetail>(`/activities/${id}`, edit);

export const cancelActivity = (id: string) => api.post<ActivityDetail>(`/activities/${id}/cancel`);

export const removeParticipant = (id: string, userId: string) =>
  api.delete<ActivityDetail>(`/activities/${id}/participants/${userId}`);

export const publishedUnder = (key: string) =>
  api.get<ActivityDetail>('/me/published', { params: { key } });

export async function publishActivity(fields: ActivityFields, key: string) {
  try {
    return await api.post<ActivityDetail>('/activities', fields, {
      headers: { 'Idempotency-Key': key },
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'already_published')) throw error;
    // An earlier Publish arrived though its answer was lost, and the draft has changed since.
    const first = await publishedUnder(key);
    return editActivity(first.id, editBetween(first, fields));
  }
}
