import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useKeyboardStatus } from '../context/keyboardStatus';
import { strings } from '../localization/strings';
import { WarningBanner } from './WarningBanner';

/** Opens the Setup guide. Renders nothing unless the keyboard is known to be disabled. */
export function SetupBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { isEnabled } = useKeyboardStatus();
  if (isEnabled !== false) {
    return null;
  }
  return <WarningBanner {...strings.setup.banner} onAction={() => navigation.navigate('Setup')} />;
}
