// A profile, the person's own or someone else's.
import { router } from 'expo-router';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiError } from '@/api/errors';
import {
  EmptyState,
  goBack,
  Header,
  IconButton,
  OfflineBanner,
  QueryState,
  Screen,
} from '@/components';
import { colors, space } from '@/theme';
import { ProfileHero } from './ProfileHero';
import { ActivityCounts, TagSpread } from './ProfileTotals';
import { TrustCard } from './TrustCard';
import type { useProfile } from './useProfile';

interface Props {
  profile: ReturnType<typeof useProfile>;
  back?: boolean;
}

export function ProfileScreen({ profile: { own, query, refresh }, back }: Props) {
  const { top } = useSafeAreaInsets();
  const gone = query.error instanceof ApiError && query.error.status === 404;
  const person = gone ? undefined : query.data;

  if (!person) {
    const unavailable = (
      <EmptyState
        icon="person"
        title="Profile not available"
        message="This profile no longer exists, or you cannot see it."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
    return (
      <Screen header={<Header title="Profile" back={back} />}>
        <QueryState query={query} notFound={unavailable}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const actions = own && (
    <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
  );
  // The hero scrolls with the rest: with a long name or large text it can fill a small screen.
  return (
    <Screen scroll={false}>
      <ScrollView refreshControl={<RefreshControl tintColor={colors.crimson} {...refresh} />}>
        <Header title="Profile" back={back} actions={actions}>
          <ProfileHero person={person} own={own} />
        </Header>
        <View style={styles.cards}>
          <OfflineBanner />
          <TrustCard person={person} />
          <TagSpread person={person} />
          <ActivityCounts person={person} />
        </View>
      </ScrollView>
      <View style={[styles.statusBar, { height: top }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the status bar's light text readable over cards that scroll beneath it.
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.crimson },
  cards: { padding: space.gutter, gap: space.lg },
});
