// An alert as it is stored: with a rounded centre, and its words ready to be matched.
import { alertCentre, geohash, likePatterns, searchPhrases, type NewAlert } from '@nearby/core';
import type { Context } from '../../model/context';
import { townAt } from '../../model/places/townAt';

async function areaColumns(context: Context, { hostId, scope, lat, lon, radiusKm }: NewAlert) {
  if (scope === 'global' || lat === undefined || lon === undefined) {
    return { lat: null, lon: null, radiusKm: null, town: null, cell: hostId ? null : '' };
  }
  const centre = alertCentre({ lat, lon });
  return { ...centre, radiusKm, town: await townAt(context, centre), cell: geohash(centre, 3) };
}

export async function alertColumns(context: Context, sent: NewAlert) {
  const { hostId = null, q = '', category = [], timeOfDay = [], ownGender } = sent;
  const patterns = likePatterns(searchPhrases(q));
  return {
    ...(await areaColumns(context, sent)),
    hostId,
    q,
    patterns,
    category,
    timeOfDay,
    ownGender,
  };
}
