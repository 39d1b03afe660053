// Draws sheets over its children, and hides those from screen readers meanwhile. Phones ignore a
// view's `aria-modal`.
import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create(() => ({ count: 0 }));

const countSheet = (change: number) =>
  useOpenSheets.setState(({ count }) => ({ count: count + change }));

export function useCoversApp(open: boolean) {
  useEffect(() => {
    if (!open) return;
    countSheet(1);
    return () => countSheet(-1);
  }, [open]);
}

export function BehindSheets({ children }: { children: ReactNode }) {
  const covered = useOpenSheets(({ count }) => count > 0);
  return (
    <PortalProvider>
      <View
        // Otherwise each change would move every screen to another native parent.
        collapsable={false}
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
