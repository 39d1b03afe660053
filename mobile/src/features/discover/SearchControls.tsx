// The part of the header that folds away: words, scope, categories, days and parts of the day.
import { CATEGORIES, CATEGORY_LABELS, type Category } from '@nearby/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, Segmented, toggled } from '@/components';
import {
  changeFilters,
  forgetWords,
  rememberWords,
  typeWords,
  useChoices,
  type Scope,
} from '@/store/searchChoices';
import { radii, space, useTheme } from '@/theme';
import { ChoiceRow } from './ChoiceRow';
import { DayStrip } from './DayStrip';
import { SearchField } from './SearchField';
import { TimesOfDay } from './TimesOfDay';
import type { Search } from './useSearch';

const SCOPES = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'global', label: 'Global' },
] as const;

interface Props {
  search: Search;
  /** Leaves categories and days to the sheet. */
  brief?: boolean;
  onScope: (scope: Scope) => void;
}

export function SearchControls({ search: { scope, filters, today }, brief, onScope }: Props) {
  const { gradients } = useTheme();
  const canRecall = useChoices(({ typed, recentWords }) => !typed && recentWords.length > 0);
  // Not tied to the field's focus, which a browser takes away before a tap on a chip has ended.
  const [recalling, setRecalling] = useState(false);
  if (recalling && !canRecall) setRecalling(false);
  const { when, timesOfDay, categories } = filters;

  return (
    <>
      <LinearGradient {...gradients.header} style={styles.gradient}>
        <View style={styles.words}>
          <SearchField onFocus={() => setRecalling(canRecall)} />
          <Segmented snug label="Where" options={SCOPES} value={scope} onChange={onScope} />
        </View>
        {recalling && <RecentWords onClose={() => setRecalling(false)} />}
        {!recalling && !brief && <Categories chosen={categories} />}
      </LinearGradient>
      {!brief && (
        <View style={styles.days}>
          <DayStrip today={today} value={when} onChange={(day) => changeFilters({ when: day })} />
          {(when !== 'any' || timesOfDay.length > 0) && (
            <TimesOfDay value={timesOfDay} onChange={changeFilters} />
          )}
        </View>
      )}
    </>
  );
}

function Categories({ chosen }: { chosen: Category[] }) {
  return (
    <ChoiceRow
      role="group"
      label="Categories"
      values={['all', ...CATEGORIES] as const}
      inView={chosen.at(-1)}
    >
      {(value) => (
        <Chip
          glass
          label={value === 'all' ? 'All' : CATEGORY_LABELS[value]}
          selected={value === 'all' ? chosen.length === 0 : chosen.includes(value)}
          onPress={() =>
            changeFilters({ categories: value === 'all' ? [] : toggled(chosen, value) })
          }
        />
      )}
    </ChoiceRow>
  );
}

function RecentWords({ onClose }: { onClose: () => void }) {
  const recent = useChoices((choices) => choices.recentWords);
  function choose(words: string) {
    typeWords(words);
    rememberWords();
    Keyboard.dismiss();
    onClose();
  }
  return (
    <ChoiceRow
      role="group"
      label="Recent searches"
      values={recent}
      before={<Chip glass icon="chevron-back" label="Categories" onPress={() => choose('')} />}
      after={<Chip glass icon="trash-outline" label="Forget these" onPress={forgetWords} />}
    >
      {(words) => <Chip glass icon="time-outline" label={words} onPress={() => choose(words)} />}
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  gradient: {
    paddingTop: 2,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    gap: space.xs,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  days: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xs, gap: 2 },
});
