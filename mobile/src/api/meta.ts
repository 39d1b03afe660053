// The server's public settings: its address for links, and the operator's contact.
import type { Meta } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';

export const metaQuery = queryOptions({
  queryKey: ['meta'],
  queryFn: ({ signal }) => api.get<Meta>('/meta', { signal }),
  meta: { persist: true },
});
