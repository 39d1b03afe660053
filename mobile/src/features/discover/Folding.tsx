// Controls that lie over the top of a list. They slide away on scrolling down, and back on scrolling up.
import { useRef, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { easing } from '@/components';
import { makeStyles } from '@/theme';

/** Until they are measured, so that the first cards do not jump. */
const USUAL_HEIGHT = 158;
/** A smaller scroll is a resting finger, not a change of direction. */
const SLOP = 12;

/** Each `content` starts unfolded. */
export function useFolding(content: string) {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [foldedOver, setFoldedOver] = useState<string>();
  if (foldedOver && foldedOver !== content) setFoldedOver(undefined);
  const lastOffset = useRef(0);

  return {
    height,
    setHeight,
    isFolded: foldedOver === content,
    unfold: () => setFoldedOver(undefined),
    follow(offset: number) {
      const moved = offset - lastOffset.current;
      if (Math.abs(moved) < SLOP) return;
      lastOffset.current = offset;
      setFoldedOver(moved > 0 && offset > height ? content : undefined);
    },
  };
}

export type Fold = ReturnType<typeof useFolding>;

export function Folding({ fold, children }: { fold: Fold; children: ReactNode }) {
  const styles = useStyles();
  const shift = fold.isFolded ? -fold.height : 0;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(shift, { duration: 200, easing }) }],
  }));
  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser measures a covered screen as empty.
        if (layout.height > 0) fold.setHeight(layout.height);
      }}
      onFocus={fold.unfold}
      style={[styles.over, slide]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  over: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.page,
  },
}));
