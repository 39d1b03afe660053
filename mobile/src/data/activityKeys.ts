// Every query that holds activities has its key under `all`.

export const activityKeys = {
  all: ['activities'],
  details: ['activities', 'detail'],
  detail: (id: string) => ['activities', 'detail', id],
  discover: ['activities', 'discover'],
  results: ['activities', 'discover', 'results'],
  savedLists: ['activities', 'saved'],
  mine: ['activities', 'mine'],
  upcoming: ['activities', 'mine', 'upcoming'],
  past: ['activities', 'mine', 'past'],
  toReview: ['activities', 'mine', 'toReview'],
} as const;
