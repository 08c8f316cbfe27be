import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type TextInputInstance } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { BUTTON_HEIGHT, CARD_SHADOW, RADIUS, SPACING } from '../../styles/tokens';

const BORDER_WIDTH = 2;

interface TestFieldProps {
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
}

/** Raises the system keyboard. The input is uncontrolled, so no app code reads its text. */
export function TestField({ isFocused, onFocusChange }: TestFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInputInstance>(null);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: isFocused ? colors.link : colors.card },
      ]}
    >
      <Icon name="create-outline" color={isFocused ? 'link' : 'secondaryText'} />
      <AppTextInput
        ref={inputRef}
        aria-label={strings.setup.testField}
        accessibilityHint={strings.setup.testFieldHint}
        placeholder={strings.setup.testField}
        autoComplete="off"
        returnKeyType="done"
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.button,
    boxShadow: CARD_SHADOW,
  },
  input: { flex: 1 },
});
