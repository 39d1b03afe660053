// Sign-in, then the profile, then the app. The screens exist only while someone is admitted, so
// each sign-in starts a fresh stack.
import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { BehindSheets } from '@/components/BehindSheets';
import { QueryState } from '@/components/QueryState';
import { meQuery } from '@/data/account';
import { SignInFlow } from '@/features/auth/SignInFlow';
import { ProfileSetup } from '@/features/profileSetup/ProfileSetup';
import { useSession } from '@/store/session';
import { SignedInApp } from './SignedInApp';
import { useForgetLink } from './useForgetLink';
import { useInvitedTo } from './useInvitedTo';

export function Gate() {
  const { restored, token, me } = useSession();
  return (
    <>
      <StatusBar style={me ? 'light' : 'auto'} />
      {token && <Account key={token} />}
      {restored && !token && <SignIn />}
    </>
  );
}

function SignIn() {
  return (
    <BehindSheets>
      <SignInFlow invitedTo={useInvitedTo()} />
    </BehindSheets>
  );
}

function Account() {
  const me = useSession((session) => session.me);
  const query = useQuery(meQuery);
  useForgetLink(query.isFetchedAfterMount);

  if (me && !me.isNew) return <SignedInApp />;
  return (
    <BehindSheets>
      <QueryState query={{ ...query, data: me ?? undefined }}>
        {(newcomer) => <ProfileSetup me={newcomer} />}
      </QueryState>
    </BehindSheets>
  );
}
