import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TabParamList } from '../../navigation/routes';

const GUARD_DURATION_MS = 1000;

/**
 * Returns true for GUARD_DURATION_MS after mount, and blocks the tab bar meanwhile. When a test
 * ends, the user is still tapping where the keyboard was.
 */
export function useInputGuard(): boolean {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useLayoutEffect(() => {
    if (!isGuarded) {
      return;
    }
    navigation.setOptions({ tabBarStyle: styles.blocked });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isGuarded, navigation]);

  return isGuarded;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
