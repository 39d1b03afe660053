// Where the results run out, with every way onward.
import { formatDistance, formatRadius, LIMITS, type DistanceUnit } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, EmptyState, Spinner, Text } from '@/components';
import { TellMeButton } from '@/components/TellMeButton';
import { closestQuery } from '@/data/discover';
import { useReader } from '@/device/clock';
import { changeFilters, chooseScope, typeWords, UNNARROWED } from '@/store/searchChoices';
import { space } from '@/theme';
import { RADIUS_STEP_KM } from './filters';
import type { Search } from './useSearch';

const SEE_GLOBAL = { label: 'See Global', onPress: () => chooseScope('global') };
const CLEAR_FILTERS = {
  label: 'Clear filters',
  onPress() {
    typeWords('');
    changeFilters(UNNARROWED);
  },
};

const widenTo = (radiusKm: number, unit: DistanceUnit) => ({
  label: `Search within ${formatRadius(radiusKm, unit)}`,
  onPress: () => changeFilters({ radiusKm }),
});

/** What to say about an empty search, and how to widen it, the most useful way first. */
export function useWaysOnward({ scope, params, filters, isNarrowed, ready }: Search) {
  const navigation = useNavigation();
  const online = useOnline();
  const unit = useReader((reader) => reader.unit);
  const closest = useQuery({ ...closestQuery(params), enabled: scope === 'nearby' && ready });
  const closestKm = closest.data?.distanceKm;
  const isElsewhere = typeof closestKm === 'number';
  const reachKm = isElsewhere ? (Math.floor(closestKm / RADIUS_STEP_KM) + 1) * RADIUS_STEP_KM : 0;
  const widerKm = Math.min(reachKm, LIMITS.radiusKm.max);
  const canWiden = isElsewhere && closestKm <= widerKm && widerKm > filters.radiusKm;

  const advice = isNarrowed
    ? 'Try fewer filters, or host it yourself.'
    : 'Be the first to host one.';
  return {
    pending: closest.isLoading,
    title: isNarrowed ? 'Nothing matches' : 'No activities here yet',
    message: isElsewhere
      ? `The nearest ${isNarrowed ? 'match' : 'activity'} is ${formatDistance(closestKm, unit)} away.`
      : advice,
    create: {
      label: 'Create one',
      disabled: !online,
      onPress: () => navigation.navigate('NewActivity'),
    },
    widenings: [
      ...(canWiden ? [widenTo(widerKm, unit)] : []),
      ...(isNarrowed ? [CLEAR_FILTERS] : []),
      // Null means that Global is empty too.
      ...(scope === 'nearby' && closestKm !== null ? [SEE_GLOBAL] : []),
    ],
  };
}

/** An alert lasts, so it is for any date. It only ever tells of what one can join. */
export function SearchAlertButton({ search }: { search: Search }) {
  const { date, sort, joinable, ...criteria } = search.params;
  return <TellMeButton criteria={criteria} when="when something is on" />;
}

export function NothingFound({ search }: { search: Search }) {
  const { pending, title, message, create, widenings } = useWaysOnward(search);
  if (pending) return <Spinner />;
  return (
    <EmptyState icon="compass" title={title} message={message} action={create}>
      <SearchAlertButton search={search} />
      <View style={styles.widenings}>
        {widenings.map((offer) => (
          <Button key={offer.label} compact variant="plain" {...offer} />
        ))}
      </View>
    </EmptyState>
  );
}

export const NothingSaved = () => (
  <EmptyState
    icon="cloud-offline"
    title="Offline"
    message="Nothing that was last loaded matches. There may be more when you are back online."
    action={CLEAR_FILTERS}
  />
);

/** Follows the last card. */
export function ListEnd({ search }: { search: Search }) {
  const unit = useReader((reader) => reader.unit);
  const isNearby = search.scope === 'nearby';
  const { radiusKm } = search.filters;
  const { max } = LIMITS.radiusKm;
  const further = radiusKm < max ? widenTo(radiusKm < max / 2 ? max / 2 : max, unit) : SEE_GLOBAL;
  return (
    <View style={styles.end}>
      <Text variant="caption" center>
        {`That is all ${isNearby ? `within ${formatRadius(radiusKm, unit)}` : 'for now'}.`}
      </Text>
      <SearchAlertButton search={search} />
      {isNearby && <Button compact variant="plain" {...further} />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingVertical: space.sm, gap: space.sm },
  widenings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
