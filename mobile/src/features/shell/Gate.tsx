// Keeps every route blank until someone is signed in with a profile. Signing in covers the
// routes and does not navigate, so the link that opened the app is still there afterwards.
import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshMe } from '@/api/account';
import { QueryState } from '@/components/QueryState';
import { SignInFlow } from '@/features/auth/SignInFlow';
import { ProfileSetup } from '@/features/profileSetup/ProfileSetup';
import { useSession } from '@/store/session';
import { colors } from '@/theme';
import { SignedInServices } from './SignedInServices';

const useAdmitted = () => useSession(({ me }) => me !== null && !me.isNew);

function Guarded({ children }: { children: ReactNode }) {
  return useAdmitted() ? children : null;
}

const guard = ({ children }: { children: ReactNode }) => <Guarded>{children}</Guarded>;

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export function Gate() {
  const { restored, token, me } = useSession();
  return (
    <>
      <StatusBar style={me ? 'light' : 'dark'} />
      <Stack screenLayout={guard} screenOptions={SCREEN_OPTIONS} />
      {token && <Account />}
      {restored && !token && (
        <View style={styles.cover}>
          <SignInFlow />
        </View>
      )}
    </>
  );
}

function Account() {
  const me = useSession((session) => session.me);
  const query = useQuery({ queryKey: ['me'], queryFn: refreshMe });

  if (me && !me.isNew) return <SignedInServices />;
  return (
    <View style={styles.cover}>
      <QueryState query={{ ...query, data: me ?? undefined }}>
        {(newcomer) => <ProfileSetup me={newcomer} />}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.page },
});
