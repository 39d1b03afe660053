// An empty result, with every way onward.
import { formatDistance, LIMITS } from '@nearby/core';
import { router } from 'expo-router';
import { useOnline } from '@/api/connection';
import { Button, EmptyState } from '@/components';
import { changeFilters, countFilters, NO_FILTERS, useSearch } from './filters';
import type { Discover } from './useDiscover';

export function NothingFound({ discover }: { discover: Discover }) {
  const { scope, closestKm, filters } = discover;
  const online = useOnline();
  const reachKm = closestKm === null ? Infinity : Math.ceil(closestKm / 5) * 5;
  return (
    <EmptyState
      icon="compass"
      title="Nothing here yet"
      message={
        closestKm === null
          ? 'Be the first to host something.'
          : `The nearest activity is ${formatDistance(closestKm)} away.`
      }
      action={{ label: 'Create one', disabled: !online, onPress: () => router.push('/host/new') }}
    >
      {reachKm <= LIMITS.radiusKm.max && (
        <Button
          variant="tinted"
          label={`Search within ${reachKm} km`}
          onPress={() => changeFilters({ radiusKm: reachKm })}
        />
      )}
      {scope === 'nearby' && (
        <Button
          variant="tinted"
          label="See Global"
          onPress={() => useSearch.setState({ scope: 'global' })}
        />
      )}
      {countFilters(filters) > 0 && (
        <Button variant="plain" label="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
      )}
    </EmptyState>
  );
}
