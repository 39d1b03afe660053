// Who a person is, on a glass card in the profile's header.
import { AGE_GROUP_LABELS, languageName, membershipInWords, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Icon, IconButton, Text } from '@/components';
import { makeStyles, radii, space } from '@/theme';

export function ProfileHero({ person, own }: { person: PublicUser; own: boolean }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { ageGroup, languages } = person;
  const facts = [ageGroup && AGE_GROUP_LABELS[ageGroup], languages.map(languageName).join(', ')];

  return (
    <View style={styles.hero}>
      <Avatar person={person} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" color="white">
          {person.displayName}
        </Text>
        <Text variant="chip" color="white">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {person.phoneVerified && (
          <View style={styles.verified}>
            <Icon name="checkmark-circle" size={14} color="white" />
            <Text variant="chip" color="white" style={styles.texts}>
              Phone verified
            </Text>
          </View>
        )}
        <Text variant="chip" color="white">
          {membershipInWords(person)}
        </Text>
      </View>
      {own && (
        <IconButton
          icon="pencil"
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: 14,
    marginBottom: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
  },
  texts: { flex: 1, gap: 3 },
  verified: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
