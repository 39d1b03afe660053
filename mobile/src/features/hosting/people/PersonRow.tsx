// One person on the host's lists, with their trust score and how often they have turned up.
import { trackRecord, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text, Touchable, TrustBadge } from '@/components';
import { space } from '@/theme';

export function PersonRow({ person, children }: { person: PublicUser; children: ReactNode }) {
  const navigation = useNavigation();
  const isDeleted = person.ageGroup === null;
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={`${person.displayName}, trust score ${person.trustScore}, ${trackRecord(person)}`}
        disabled={isDeleted}
        onPress={() => navigation.navigate('User', { id: person.id })}
        style={[styles.row, styles.person]}
      >
        <Avatar person={person} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {person.displayName}
            </Text>
            <TrustBadge person={person} />
          </View>
          <Text variant="caption">{trackRecord(person)}</Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1, gap: space.md, paddingRight: space.xs },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
