// A signed-in person's view of the place routes.
import type { Place } from '@nearby/core';
import { type Client, succeeded } from '../support';

export function placesFor(client: Client) {
  const get = (route: string, query: object) =>
    client.get(`${route}?${new URLSearchParams(query as Record<string, string>)}`);
  return {
    get,
    search: async (q: string, query = {}): Promise<Place[]> =>
      (await succeeded(get('/places', { q, ...query }))).items,
    reverse: (lat: number, lon: number): Promise<Place> =>
      succeeded(get('/places/reverse', { lat, lon })),
  };
}
