import 'styled-components/native/core';

import type { Colors } from '../styles/colors';

declare module 'styled-components/native/core' {
  export interface DefaultTheme {
    isDark: boolean;
    colors: Colors;
  }
}
