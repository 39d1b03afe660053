// What surrounds a map engine: the ground that shows until it has drawn, and the zoom buttons.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, shadows, space } from '@/theme';
import { IconButton } from '../IconButton';
import { isMapAvailable } from './MapSurface';

interface Props {
  onZoom?: (levels: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function MapFrame({ onZoom, style, children }: Props) {
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.land },
  zoom: { position: 'absolute', top: space.md, right: space.md, gap: space.xs },
  button: { backgroundColor: colors.card, ...shadows.card },
}));
