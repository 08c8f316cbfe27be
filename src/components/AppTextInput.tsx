import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { useColors } from '../styles/appTheme';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../styles/typography';

interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInputInstance>;
}

/** A borderless field in the app's type and colours. Its container draws the surface. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.link}
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
});
