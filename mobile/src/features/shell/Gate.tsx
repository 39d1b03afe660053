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
import { makeStyles } from '@/theme';
import { SignedInServices } from './SignedInServices';

const useAdmitted = () => useSession(({ me }) => me !== null && !me.isNew);

function Guarded({ children }: { children: ReactNode }) {
  return useAdmitted() ? children : null;
}

const guard = ({ children }: { children: ReactNode }) => <Guarded>{children}</Guarded>;

export function Gate() {
  const styles = useStyles();
  const { restored, token, me } = useSession();
  return (
    <>
      <StatusBar style={me ? 'light' : 'auto'} />
      <Stack
        screenLayout={guard}
        screenOptions={{ headerShown: false, contentStyle: styles.page }}
      />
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
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.page },
}));
