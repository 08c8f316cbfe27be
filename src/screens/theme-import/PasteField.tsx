import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Card } from '../../components/surfaces';
import { MAX_IMPORT_LENGTH } from '../../domain/theme/shareCode';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';

/** The height fits a whole share message, unless that would push the error off a small screen. */
const MAX_INPUT_HEIGHT = 168;
const MAX_INPUT_HEIGHT_FRACTION = 0.22;

interface PasteFieldProps {
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export function PasteField({ text, error, onChangeText }: PasteFieldProps): ReactElement {
  const colors = useColors();
  const height = Math.min(MAX_INPUT_HEIGHT, useSafeAreaFrame().height * MAX_INPUT_HEIGHT_FRACTION);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText aria-hidden variant="row" style={styles.label}>
          {strings.sharing.fieldLabel}
        </AppText>
        {text !== '' && (
          <Button
            compact
            variant="plain"
            label={strings.sharing.clear}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <AppTextInput
        multiline
        aria-label={strings.sharing.fieldLabel}
        placeholder={strings.sharing.placeholder}
        value={text}
        onChangeText={onChangeText}
        // One character over the limit is enough to refuse a paste without laying all of it out.
        maxLength={MAX_IMPORT_LENGTH + 1}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        textAlignVertical="top"
        style={[
          styles.input,
          {
            height,
            backgroundColor: colors.inset,
            borderColor: colors[error ? 'destructive' : 'inset'],
          },
        ]}
      />
      {error && <FieldError message={error} style={styles.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  input: {
    fontSize: 15,
    padding: SPACING.md,
    // A multiline input on iOS has its own top padding, which `padding` does not replace.
    paddingTop: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  error: { marginTop: SPACING.md },
});
