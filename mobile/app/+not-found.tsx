import { router } from 'expo-router';
import { EmptyState, Header, Screen } from '@/components';

export default function NotFoundRoute() {
  return (
    <Screen header={<Header title="Nearby" />}>
      <EmptyState
        icon="compass"
        title="There is nothing here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Discover', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
