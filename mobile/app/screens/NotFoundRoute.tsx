import { useNavigation } from '@react-navigation/native';
import { EmptyState, Header, Screen } from '@/components';

export function NotFoundRoute() {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Nearby" />}>
      <EmptyState
        icon="compass"
        title="There is nothing here"
        message="The link may be old or mistyped."
        action={{
          label: 'Go to Discover',
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
