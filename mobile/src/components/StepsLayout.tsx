// One step of a longer form: a white card on the brand page, with Back and Next pinned below.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/device/backButton';
import { makeStyles, radii, space, useTheme } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useFormScroll } from './useFormScroll';
import { useJustChanged } from './useJustChanged';

interface Props {
  title: string;
  /** Counted from 1. */
  step: number;
  stepCount: number;
  question: string;
  onClose: () => void;
  closeLabel?: string;
  /** Left out on the first step. Android's Back button calls it too. */
  onBack?: () => void;
  next: { label?: string; onPress: () => void; busy?: boolean; disabled?: boolean };
  /** Leads past the steps that can be left out. */
  shortcut?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function StepsLayout(props: Props) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { title, step, stepCount, question, onClose, onBack, next, shortcut, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const formScroll = useFormScroll();
  const held = useJustChanged(step);
  useBackButton(onBack ?? onClose);

  return (
    <LinearGradient {...gradients.header} style={[styles.fill, { paddingBottom: bottom }]}>
      <AboveKeyboard style={styles.fill}>
        <View style={[styles.bar, { marginTop: top }]}>
          <View style={styles.side}>
            <IconButton icon="close" label={props.closeLabel ?? 'Close'} onPress={onClose} />
          </View>
          <Text
            variant="cardTitle"
            color="white"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text variant="chip" color="white" style={[styles.side, styles.count]}>
            {step} of {stepCount}
          </Text>
        </View>
        <View style={styles.card}>
          <ScrollView key={step} {...formScroll} contentContainerStyle={styles.content}>
            <ProgressBar label="Progress" fraction={step / stepCount} />
            <Text role="heading" variant="title">
              {question}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            {onBack && (
              <Button
                label="Back"
                variant="tinted"
                held={held}
                onPress={onBack}
                style={styles.minor}
              />
            )}
            {shortcut && <Button {...shortcut} variant="tinted" held={held} style={styles.minor} />}
            <Button {...next} held={held} label={next.label ?? 'Next'} style={styles.next} />
          </View>
        </View>
      </AboveKeyboard>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  side: { minWidth: 52 },
  count: { textAlign: 'right' },
  card: {
    flex: 1,
    margin: space.md,
    marginTop: 0,
    borderRadius: radii.photo,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, padding: space.gutter, gap: 14 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.gutter,
    paddingTop: space.sm,
  },
  minor: { flexGrow: 1 },
  next: { flexGrow: 3, maxWidth: '100%' },
}));
