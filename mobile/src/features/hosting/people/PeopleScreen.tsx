// The host's list of who is going and who is waiting.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Header, OfflineBanner, QueryState, Screen } from '@/components';
import { useActivity } from '@/data/activities';
import { space } from '@/theme';
import type { HostingParts } from '../parts';
import { PeopleLists } from './PeopleLists';

const CLOSED = { icon: 'lock-closed', title: 'This list is not available' } as const;

export function PeopleScreen({ id, parts }: { id: string; parts: HostingParts }) {
  const navigation = useNavigation();
  const { data: known, detail, ...query } = useActivity(id);
  const subtitle = known && `${known.title} · ${known.joinedCount} of ${known.spots}`;

  return (
    <Screen
      header={<Header back title="People" subtitle={subtitle} />}
      footer={
        detail?.waiting && (
          <View style={styles.buttons}>
            <parts.ShareLinkButton activity={detail} style={styles.minor} />
            <Button
              label="Message the group"
              onPress={() => navigation.navigate('Messages', { id })}
              style={styles.major}
            />
          </View>
        )
      }
    >
      <QueryState
        query={{ ...query, data: detail }}
        notFound={<EmptyState {...CLOSED} message="The activity may have been taken down." />}
      >
        {(activity) =>
          activity.waiting ? (
            <>
              <OfflineBanner message="This may be out of date. Changing it needs a connection." />
              <PeopleLists activity={activity} />
            </>
          ) : (
            <EmptyState {...CLOSED} message="Only the host of an activity sees it." />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  minor: { flexGrow: 1 },
  major: { flexGrow: 1.5, maxWidth: '100%' },
});
