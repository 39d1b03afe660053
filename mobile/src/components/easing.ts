// The curve of every timed animation.
import { Easing } from 'react-native-reanimated';

/**
 * A browser can date a frame before the animation's start. Reanimated passes that on as negative
 * progress, which its own curves turn into a leap far past the target.
 */
export function easing(progress: number) {
  'worklet';
  return Easing.inOut(Easing.quad)(Math.max(0, progress));
}
