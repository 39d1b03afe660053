// Back and the activity's actions. They float on the photo, and on a solid bar once it has gone by.
import type { Activity } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components';
import { makeStyles, space } from '@/theme';
import type { DetailParts } from './parts';

interface Props {
  activity: Activity;
  parts: DetailParts;
  solid: boolean;
}

export function TopBar({ activity, parts, solid }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.md }, solid ? styles.solid : styles.clear]}>
      {/* The status bar's white text needs it on a pale photo. */}
      {!solid && activity.photoUrl && <View style={[styles.shade, { height: top }]} />}
      <IconButton icon="chevron-back" label="Back" variant="photo" onPress={navigation.goBack} />
      <View aria-hidden style={styles.title}>
        {solid && (
          <Text variant="heading" color="white" numberOfLines={1}>
            {activity.title}
          </Text>
        )}
      </View>
      <parts.ShareButton activity={activity} />
      <parts.ReportButton activity={activity} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    gap: space.sm,
  },
  clear: { pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.headerTop },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  title: { flex: 1, pointerEvents: 'none' },
}));
