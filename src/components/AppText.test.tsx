import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppThemeProvider } from '../styles/appTheme';
import { AppText } from './AppText';

it('gives text that shrinks to fit no fixed line height', async () => {
  await render(<AppText adjustsFontSizeToFit>54.8</AppText>, { wrapper: AppThemeProvider });

  expect(StyleSheet.flatten(screen.getByText('54.8').props.style).lineHeight).toBeUndefined();
});
