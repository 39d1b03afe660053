// The providers around every screen, and the gate in front of them.
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnection } from '@/api/connection';
import { queryClient } from '@/api/queryClient';
import { watchSignOuts } from '@/api/signOuts';
import { KeyboardProvider } from '@/components/AboveKeyboard';
import { ConfirmHost } from '@/components/confirm';
import { ToastHost } from '@/components/ToastHost';
import { restoreSession } from '@/data/account';
import { watchClock } from '@/device/clock';
import { useWindowColor } from '@/device/useWindowColor';
import { makeStyles, sizes } from '@/theme';
import { CrashBoundary } from './CrashBoundary';
import { Gate } from './Gate';

export function AppShell() {
  const styles = useStyles();
  useEffect(() => void restoreSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchSignOuts(), []);
  useEffect(() => watchClock(), []);
  useWindowColor();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView style={styles.root}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>
            <CrashBoundary>
              <Gate />
            </CrashBoundary>
          </KeyboardProvider>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // In a wide window the app stays a column.
  root: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
