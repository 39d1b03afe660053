// Stands in for a profile that is gone or hidden, and says so if the viewer's own block hides it.
import type { PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, Header, Screen } from '@/components';
import { useBlocked } from '@/data/blocks';
import type { ProfileParts } from './parts';

interface Props {
  userId: string;
  /** The person as a shared activity shows them: hiding a profile is no way to dodge a report. */
  met: PublicUser | undefined;
  parts: ProfileParts;
}

export function ProfileUnavailable({ userId, met, parts }: Props) {
  const navigation = useNavigation();
  const blocked = useBlocked(userId);
  const person = met ?? blocked;
  return (
    <Screen
      header={
        <Header back title="Profile" actions={person && <parts.PersonMenu person={person} />} />
      }
    >
      <EmptyState
        icon={blocked ? 'ban' : 'person'}
        title={blocked ? `You blocked ${blocked.displayName}` : 'Profile not available'}
        message={
          blocked
            ? 'You cannot see each other’s profile or activities.'
            : 'This profile no longer exists, or you cannot see it.'
        }
        action={{ label: 'Go back', onPress: navigation.goBack }}
      >
        {blocked && <parts.BlockButton person={blocked} />}
      </EmptyState>
    </Screen>
  );
}
