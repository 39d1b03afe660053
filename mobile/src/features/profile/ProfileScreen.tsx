// A profile, the person's own or someone else's.
import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, IconButton, OfflineBanner, QueryState, Screen } from '@/components';
import { makeStyles, space, useTheme } from '@/theme';
import { HostingNext } from './HostingNext';
import type { ProfileParts } from './parts';
import { ProfileHero } from './ProfileHero';
import { ProfileUnavailable } from './ProfileUnavailable';
import { RecordCard } from './RecordCard';
import { TrustCard } from './TrustCard';
import type { useProfile } from './useProfile';

interface Props {
  profile: ReturnType<typeof useProfile>;
  parts: ProfileParts;
  back?: boolean;
}

export function ProfileScreen({ profile, parts, back }: Props) {
  const { userId, own, met, query, refresh } = profile;
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const person = query.data;

  if (person === null) return <ProfileUnavailable userId={userId} met={met} parts={parts} />;
  if (!person) {
    return (
      <Screen header={<Header title="Profile" back={back} />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const actions = own ? (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    <parts.PersonMenu person={person} />
  );
  // The hero scrolls with the rest: with a long name or large text it can fill a small screen.
  return (
    <Screen scroll={false}>
      <ScrollView refreshControl={<RefreshControl tintColor={colors.brand} {...refresh} />}>
        <Header title="Profile" back={back} actions={actions}>
          <ProfileHero person={person} own={own} />
        </Header>
        <View style={styles.cards}>
          <OfflineBanner />
          <TrustCard person={person} />
          <RecordCard person={person} />
          {!own && <HostingNext host={person} />}
        </View>
      </ScrollView>
      <View style={[styles.statusBar, { height: top }]} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Keeps the status bar's light text readable over cards that scroll beneath it.
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.headerTop },
  cards: { padding: space.gutter, gap: space.lg },
}));
