import { useFocusEffect } from '@react-navigation/native';
import { startOfToday } from 'date-fns/startOfToday';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the start of the local day in epoch milliseconds. Tabs stay mounted past midnight. */
export function useToday(): number {
  const [todayMs, setTodayMs] = useState(() => startOfToday().getTime());
  useFocusEffect(
    useCallback(() => {
      const refreshToday = (): void => setTodayMs(startOfToday().getTime());
      refreshToday();
      const subscription = AppState.addEventListener('change', refreshToday);
      return () => subscription.remove();
    }, []),
  );
  return todayMs;
}
