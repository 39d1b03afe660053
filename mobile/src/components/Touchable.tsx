// The base of everything tappable: it dips while pressed and can give a light haptic.
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { haptics } from '@/device/haptics';
import { easing } from './easing';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  haptic?: boolean;
}

export function Touchable({ style, haptic, onPress, role = 'button', ...rest }: TouchableProps) {
  const pressed = useSharedValue(0);
  const dip = useReducedMotion() ? 0 : 0.02;
  const feedback = useAnimatedStyle(() => ({
    opacity: 1 - 0.18 * pressed.get(),
    transform: [{ scale: 1 - dip * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      {...rest}
      role={role}
      onPressIn={() => pressed.set(withTiming(1, { duration: 60, easing }))}
      onPressOut={() => pressed.set(withTiming(0, { duration: 140, easing }))}
      onPress={() => {
        if (haptic) haptics.select();
        onPress?.();
      }}
      style={[style, feedback]}
    />
  );
}
