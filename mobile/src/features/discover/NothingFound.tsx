// Where the results run out, with every way onward.
import { formatDistance, LIMITS } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, EmptyState, Spinner, Text } from '@/components';
import { closestQuery } from '@/data/discover';
import { space } from '@/theme';
import { countFilters, RADIUS_STEP_KM, UNNARROWED } from './filters';
import { changeFilters, chooseScope } from '@/store/searchChoices';
import type { Search } from './useSearch';

const SEE_GLOBAL = { label: 'See Global', onPress: () => chooseScope('global') };
const CLEAR_FILTERS = { label: 'Clear filters', onPress: () => changeFilters(UNNARROWED) };

const widenTo = (radiusKm: number) => ({
  label: `Search within ${radiusKm} km`,
  onPress: () => changeFilters({ radiusKm }),
});

/** What to say about an empty search, and what to offer, the most useful first. */
export function useWaysOnward({ scope, params, radiusKm, filters, ready }: Search) {
  const navigation = useNavigation();
  const online = useOnline();
  const closest = useQuery({ ...closestQuery(params), enabled: scope === 'nearby' && ready });
  const closestKm = closest.data?.distanceKm;
  const narrowed = countFilters(filters, UNNARROWED) > 0;
  const isElsewhere = typeof closestKm === 'number';
  const reachKm = isElsewhere ? (Math.floor(closestKm / RADIUS_STEP_KM) + 1) * RADIUS_STEP_KM : 0;
  const widerKm = Math.min(reachKm, LIMITS.radiusKm.max);
  const canWiden = isElsewhere && closestKm <= widerKm && widerKm > radiusKm;
  const create = {
    label: 'Create one',
    disabled: !online,
    onPress: () => navigation.navigate('NewActivity'),
  };

  const advice = narrowed ? 'Try fewer filters, or host it yourself.' : 'Be the first to host one.';
  return {
    pending: closest.isLoading,
    title: narrowed ? 'Nothing matches' : 'No activities here yet',
    message: isElsewhere
      ? `The nearest ${narrowed ? 'match' : 'activity'} is ${formatDistance(closestKm)} away.`
      : advice,
    offers: [
      ...(canWiden ? [widenTo(widerKm)] : []),
      ...(narrowed ? [CLEAR_FILTERS] : []),
      // Null means that Global is empty too.
      ...(scope === 'nearby' && closestKm !== null ? [SEE_GLOBAL] : []),
      create,
    ],
  };
}

export function NothingFound({ search }: { search: Search }) {
  const { pending, title, message, offers } = useWaysOnward(search);
  if (pending) return <Spinner />;
  const [best, ...others] = offers;
  return (
    <EmptyState icon="compass" title={title} message={message} action={best}>
      {others.map((offer) => (
        <Button key={offer.label} compact variant="tinted" {...offer} />
      ))}
    </EmptyState>
  );
}

/** Follows the last card. */
export function ListEnd({ search: { scope, radiusKm } }: { search: Search }) {
  const { max } = LIMITS.radiusKm;
  const further = radiusKm < max ? widenTo(radiusKm < max / 2 ? max / 2 : max) : SEE_GLOBAL;
  return (
    <View style={styles.end}>
      <Text variant="caption" center>
        {scope === 'nearby' ? `That is all within ${radiusKm} km.` : 'That is all for now.'}
      </Text>
      {scope === 'nearby' && <Button compact variant="tinted" {...further} />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingVertical: space.sm, gap: space.sm },
});
