import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type TextInputInstance } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { BUTTON_HEIGHT, CARD_SHADOW, RADIUS, SPACING } from '../../styles/tokens';

const BORDER_WIDTH = 2;

/** Raises the system keyboard. The input is uncontrolled, so its text never reaches the app. */
export function TestField(): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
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
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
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
