// What surrounds a map engine: the ground that shows until it has drawn, and the zoom buttons.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { colors, shadows, space } from '@/theme';
import { mapColors } from '@/theme/map';
import { isMapAvailable } from './MapSurface';

interface Props {
  onZoom?: (levels: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function MapFrame({ onZoom, style, children }: Props) {
  const button = { variant: 'tinted', style: styles.button } as const;
  return (
    <View style={[styles.frame, style]}>
      {children}
      {onZoom && isMapAvailable && (
        <View style={styles.zoom}>
          <IconButton icon="add" label="Zoom in" onPress={() => onZoom(1)} {...button} />
          <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(-1)} {...button} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: mapColors.land },
  zoom: { position: 'absolute', top: space.md, right: space.md, gap: space.xs },
  button: { backgroundColor: colors.card, ...shadows.card },
});
