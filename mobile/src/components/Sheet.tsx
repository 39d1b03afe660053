// A bottom sheet as tall as its content, with a title, a scrolling body and a pinned footer.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/device/backButton';
import { useDialogKeys } from '@/device/dialogKeys';
import { makeStyles, radii, space } from '@/theme';
import { useCoversApp } from './BehindSheets';
import { easing } from './easing';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFormScroll } from './useFormScroll';
import { useIsInFront } from './useIsInFront';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Sits beside the title, such as a Reset button. */
  action?: ReactNode;
  /** Stays above the scrolling body, such as a search field. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height, for content that changes length as one types. */
  tall?: boolean;
  children: ReactNode;
}

const SLIDE_MS = 250;
const DRAG_SLOP: [number, number] = [-10, 10];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

// The library's own background announces itself as a slider.
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.sheet]} />;
}

function Dialog({ open, onClose, title, children }: Props) {
  const styles = useStyles();
  const dialog = useRef<View>(null);
  useDialogKeys(dialog, open ? onClose : undefined);
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

function Panel(props: Props) {
  const styles = useStyles();
  const { open, onClose, title, action, pinned, footer, tall, children } = props;
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const limit = useWindowDimensions().height - insets.top - space.xl;
  const [heights, setHeights] = useState({ head: 72, body: 240, foot: 0 });
  const measure = (part: keyof typeof heights, height: number) =>
    setHeights((known) => ({ ...known, [part]: Math.ceil(height) }));
  const duration = useReducedMotion() ? 1 : SLIDE_MS;
  const formScroll = useFormScroll<BottomSheetScrollViewMethods>();

  useEffect(() => {
    if (!open) sheet.current?.forceClose();
  }, [open]);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[tall ? limit : Math.min(limit, heights.head + heights.body + heights.foot)]}
      enableDynamicSizing={false}
      topInset={insets.top}
      // Left to follow the system's reduced motion, the sheet never opens.
      overrideReduceMotion={ReduceMotion.Never}
      animationConfigs={{ duration, easing }}
      keyboardBlurBehavior="restore"
      // Otherwise the sheet takes a sideways drag from a slider.
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      enablePanDownToClose
      onClose={open ? onClose : undefined}
    >
      <Dialog {...{ open, onClose, title }}>
        <View style={styles.head} onLayout={(e) => measure('head', e.nativeEvent.layout.height)}>
          <View style={styles.handle} />
          <View style={styles.bar}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            {action}
            <IconButton icon="close" label="Close" variant="tinted" onPress={onClose} />
          </View>
          {pinned}
        </View>
        <BottomSheetScrollView {...formScroll}>
          <View style={styles.body} onLayout={(e) => measure('body', e.nativeEvent.layout.height)}>
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          style={{ paddingBottom: insets.bottom }}
          onLayout={(e) => measure('foot', e.nativeEvent.layout.height)}
        >
          {footer && <View style={styles.body}>{footer}</View>}
        </View>
      </Dialog>
    </BottomSheet>
  );
}

/** The library's own modal can miss a dismissal while it moves, so `open` alone removes this one. */
export function Sheet(props: Props) {
  const { onClose } = props;
  // Sheets lie over the whole stack, so one steps aside while a link or notification covers its screen.
  const open = useIsInFront() && props.open;
  const id = useId();
  const [last, setLast] = useState({ open, turn: 0, leaving: false });
  if (open !== last.open) setLast({ open, turn: last.turn + Number(open), leaving: !open });

  useEffect(() => {
    if (last.open || last.leaving) Keyboard.dismiss();
    if (!last.leaving) return;
    const timer = setTimeout(() => setLast({ ...last, leaving: false }), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [last]);
  useBackButton(open ? onClose : undefined);
  useCoversApp(open);

  if (!open && !last.leaving) return null;
  return (
    <Portal>
      <Panel key={`${id}${last.turn}`} {...props} open={open} />
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  head: { paddingHorizontal: space.gutter, paddingTop: space.sm, gap: space.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { paddingHorizontal: space.gutter, paddingVertical: space.lg, gap: space.lg },
}));
