// Which area the map shows: the search's results, until the person takes the map in hand.
import type { Point } from '@nearby/core';
import { useState } from 'react';
import { areaAround, type Area } from '@/components/map';
import type { Search } from './useSearch';

const WORLD: Area = { center: { lat: 20, lon: 0 }, radiusKm: 8000 };

function areaOf({ centre, filters: { radiusKm }, mapArea }: Search, pins: readonly Point[]): Area {
  if (mapArea) return mapArea;
  if (!centre) return areaAround(pins) ?? WORLD;
  return (pins.length > 0 && areaAround([centre, ...pins])) || { center: centre, radiusKm };
}

/** Moves for a search's first pins and again for its last, but never for a later refresh. */
export function useFrame(
  search: Search,
  pins: readonly Point[] | undefined,
  { isComplete, inUse }: { isComplete: boolean; inUse: boolean },
) {
  const { name } = search;
  const [frame, setFrame] = useState({ name: '', isFinal: false, area: areaOf(search, []) });
  const isNew = frame.name !== name;
  if (pins && (isNew || (isComplete && !frame.isFinal))) {
    const area = isNew || !inUse ? areaOf(search, pins) : frame.area;
    setFrame({ name, isFinal: isComplete, area });
  }
  return frame.area;
}
