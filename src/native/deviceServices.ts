import { Platform, Share } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { Services } from '../context/services';
import { deviceFiles } from './deviceFiles';
import NativeKeyboardStatus from './NativeKeyboardStatus';
import NativeSharedStorage from './NativeSharedStorage';

export const deviceServices: Services = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  sharedStorage: NativeSharedStorage,
  keyboardStatus: NativeKeyboardStatus,
  files: deviceFiles,
  shareText: async message => {
    await Share.share({ message });
  },
  LinearGradient,
};
