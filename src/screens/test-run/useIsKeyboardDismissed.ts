import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/services';

/** Returns true after Android's back button hides the keyboard, which does not blur the field. */
export function useIsKeyboardDismissed(): boolean {
  const { platform } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    // iOS blurs the field, and also reports a floating keyboard as hidden.
    if (platform === 'ios') {
      return;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsDismissed(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsDismissed(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [platform]);

  return isDismissed;
}
