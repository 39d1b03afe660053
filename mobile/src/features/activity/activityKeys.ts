// Query keys. A list under `all` is kept up to date by the cache, whatever follows in its key.

export const activityKeys = {
  all: ['activities'],
  detail: (id: string) => ['activities', 'detail', id],
} as const;
