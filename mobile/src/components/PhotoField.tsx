// Shows a form's photo with its upload's progress, and lets it be added, replaced or removed.
import { Image } from 'expo-image';
import { View } from 'react-native';
import type { PhotoUpload } from '@/data/usePhotoUpload';
import { makeStyles, radii, space } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PhotoField({ photo, round }: { photo: PhotoUpload; round?: boolean }) {
  const styles = useStyles();
  const shape = round ? styles.round : styles.wide;
  return (
    <View style={styles.field}>
      {photo.previewUri ? (
        <Image source={photo.previewUri} accessibilityLabel="Your photo" style={shape} />
      ) : (
        <Touchable onPress={photo.pick} style={[shape, styles.empty]}>
          <Icon name="camera" size={36} />
          <Text variant="strong" color="brand" center>
            Add a photo
          </Text>
        </Touchable>
      )}
      {photo.uploading && <ProgressBar label="Uploading the photo" fraction={photo.progress} />}
      {photo.error && (
        <Notice
          tone="danger"
          message={photo.error}
          action={photo.retry && { label: 'Retry', onPress: photo.retry }}
        />
      )}
      {photo.keepEarlier && (
        <Button
          label="Keep the earlier photo"
          variant="plain"
          compact
          onPress={photo.keepEarlier}
        />
      )}
      {photo.previewUri && (
        <View style={styles.buttons}>
          <Button
            label="Replace"
            aria-label="Replace photo"
            variant="tinted"
            compact
            onPress={photo.pick}
          />
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="danger"
            compact
            onPress={photo.remove}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.lg },
  round: { alignSelf: 'center', width: 168, height: 168, borderRadius: radii.round },
  wide: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
}));
