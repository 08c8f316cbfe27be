import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { CardSurface } from '../../components/surfaces';
import { cleanThemeName } from '../../domain/theme/cleanThemeName';
import { countCodePoints, MAX_NAME_LENGTH } from '../../domain/theme/theme';
import { findNameError } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { useDraftEditor, useDraftValue } from './DraftProvider';
import { useTextField, type FocusRequest } from './useTextField';

export function NameField({ focusRequest }: { focusRequest?: FocusRequest }): ReactElement {
  const colors = useColors();
  const { change, usedNameKeys } = useDraftEditor();
  const name = useDraftValue('name');
  const { containerRef, inputProps, isTyping } = useTextField('name', focusRequest);
  const nameError = findNameError(name, usedNameKeys);
  const error = isTyping && nameError === 'empty' ? undefined : nameError;

  return (
    <View ref={containerRef} collapsable={false}>
      <CardSurface style={[styles.card, { borderColor: colors[error ? 'destructive' : 'card'] }]}>
        <View style={styles.row}>
          <AppText aria-hidden color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {strings.editor.name}
          </AppText>
          <AppTextInput
            {...inputProps}
            aria-label={strings.editor.name}
            value={name}
            onChangeText={text => change(draft => ({ ...draft, name: text }), 'name')}
            selectTextOnFocus={nameError === undefined}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.input}
          />
          <AppText
            tabular
            variant="caption"
            color={error === 'too_long' ? 'destructive' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {`${countCodePoints(cleanThemeName(name))}/${MAX_NAME_LENGTH}`}
          </AppText>
        </View>
        {error && <FieldError message={strings.editor.nameErrors[error]} style={styles.error} />}
      </CardSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg - 2, borderWidth: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: { flex: 1, fontFamily: FONT_FAMILY.semiBold },
  error: { paddingBottom: SPACING.md },
});
