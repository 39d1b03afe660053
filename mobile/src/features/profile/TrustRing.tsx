// The trust score as a ring, in the colours of the badge that stands for it elsewhere.
import { TRUST, trustLevel, type PublicUser, type TrustLevel } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { useTheme, type ColorName } from '@/theme';
import { Circle, Svg } from './shapes';

const SIZE = 94;
const STROKE = 9;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

const COLORS: Record<TrustLevel, ColorName> = {
  vouched: 'success',
  neutral: 'placeholder',
  low: 'star',
};

export function TrustRing({ person }: { person: PublicUser }) {
  const { colors } = useTheme();
  const score = person.trustScore;
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    stroke: colors[COLORS[trustLevel(person)]],
    strokeWidth: STROKE,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Trust score ${score} of ${TRUST.max}`}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} strokeOpacity={0.15} />
          <Circle {...circle} strokeDasharray={`${(LENGTH * score) / TRUST.max} ${LENGTH}`} />
        </Svg>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} style={styles.scale}>
        {`of ${TRUST.max}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  scale: { marginTop: -3 },
});
