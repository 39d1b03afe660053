// The part of the header that stays: where the search is, and the map and filter buttons.
import { formatRadius, type DistanceUnit } from '@nearby/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Text, Touchable } from '@/components';
import { TitleBar } from '@/components/Header';
import { useReader } from '@/device/clock';
import { makeStyles, sizes, space } from '@/theme';
import { countFilters } from './filters';
import type { Search } from './useSearch';

const LINE_HEIGHT = 18;

interface Props {
  search: Search;
  onMap: boolean;
  onToggleMap: () => void;
  onFilters: () => void;
  onChooseTown: () => void;
}

function whereInWords(search: Search, unit: DistanceUnit) {
  const { scope, filters, originName, around, ready, device } = search;
  if (scope === 'global') return `Everywhere${originName ? `, measured from ${originName}` : ''}`;
  if (!ready) return device.problem ? 'Where you last looked' : 'Finding where you are…';
  const you = around ? `you, in ${around}` : 'you';
  return `Within ${formatRadius(filters.radiusKm, unit)} of ${originName ?? you}`;
}

export function DiscoverHeader({ search, onMap, onToggleMap, onFilters, onChooseTown }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const unit = useReader((reader) => reader.unit);
  const where = whereInWords(search, unit);
  const count = countFilters(search.filters);

  const subtitle = (
    <Touchable aria-label={`${where}. Choose a town`} onPress={onChooseTown} style={styles.where}>
      <Icon name={search.scope === 'global' ? 'earth' : 'location'} size={13} color="white" />
      <Text variant="chip" color="white" numberOfLines={2} style={styles.words}>
        {where}
      </Text>
      <Icon name="chevron-down" size={13} color="white" />
    </Touchable>
  );
  const actions = (
    <>
      <IconButton
        icon={onMap ? 'list' : 'map-outline'}
        label={onMap ? 'Show list' : 'Show map'}
        onPress={onToggleMap}
      />
      <IconButton
        icon="options-outline"
        label={count ? `Filters, ${count} on` : 'Filters'}
        badge={count}
        onPress={onFilters}
      />
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: top + space.md }]}>
      <TitleBar title="Discover" subtitle={subtitle} actions={actions} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingHorizontal: space.gutter, paddingBottom: 6, backgroundColor: colors.headerTop },
  // The target reaches up over the title, so that one line of text is tall enough for a thumb.
  where: {
    marginTop: LINE_HEIGHT - sizes.touch,
    paddingTop: sizes.touch - LINE_HEIGHT,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1 },
}));
