// Keeps a screen that stays mounted fresh: quietly on each return, and visibly on a pull.
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, onlineManager, type QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { queryClient } from './queryClient';

/** Returns the props for a RefreshControl. */
export function useScreenRefresh(queryKey: QueryKey) {
  const [refreshing, setRefreshing] = useState(false);
  // As text, so that an equal key in a new array does not run the effect again.
  const keyText = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: JSON.parse(keyText), type: 'active' } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [keyText]),
  );

  async function onRefresh() {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    await queryClient.refetchQueries({ queryKey, type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
