// The server's public settings: its address for links, and the operator's contact.
import { queryOptions } from '@tanstack/react-query';
import { read } from '@/api/client';

export const metaQuery = queryOptions({
  queryKey: ['meta'],
  queryFn: ({ signal }) => read('GET /meta', { signal }),
});
