// Stands in the map's place and says why there is none.
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function MapNotice({ message }: { message: string }) {
  return (
    <View style={styles.notice}>
      <Icon name="map-outline" size={28} color="muted" />
      <Text variant="caption" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.sm,
  },
});
