import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { FieldError } from '../../../components/FieldError';
import { isPartialHexInput, parseHexInput } from '../../../domain/theme/hexInput';
import { setHexText, type ColorField } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { useColors } from '../../../styles/appTheme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { useDraftEditor, useDraftValue } from '../DraftProvider';
import { useTextField, type FocusRequest } from '../useTextField';
import { useFieldColor } from './useFieldColor';

interface HexFieldProps extends PropsWithChildren {
  field: ColorField;
  focusRequest: FocusRequest | undefined;
}

/** `children` is placed beside the input. */
export function HexField({ field, focusRequest, children }: HexFieldProps): ReactElement {
  const colors = useColors();
  const { change } = useDraftEditor();
  const color = useFieldColor(field);
  const invalidText = useDraftValue(`invalidHexTexts.${field}`);
  const { containerRef, inputProps, isTyping } = useTextField(field, focusRequest);
  // Valid text stays as typed until the field is left, so that the caret does not jump.
  const [typedText, setTypedText] = useState('');
  const validText = parseHexInput(typedText) === color ? typedText : color;
  const hasError = invalidText !== undefined && !(isTyping && isPartialHexInput(invalidText));

  function changeText(text: string): void {
    setTypedText(text);
    change(draft => setHexText(draft, field, text), `hex-${field}`);
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <View style={styles.row}>
        <View
          style={[
            styles.field,
            {
              backgroundColor: colors.inset,
              borderColor: colors[hasError ? 'destructive' : isTyping ? 'link' : 'inset'],
            },
          ]}
        >
          <AppText
            aria-hidden
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {field === 'backgroundEndColor' ? strings.editor.gradientEndHex : strings.editor.hex}
          </AppText>
          <AppTextInput
            {...inputProps}
            aria-label={strings.editor.formatHexLabel(strings.editor.colorFields[field].fullLabel)}
            value={invalidText ?? validText}
            onChangeText={changeText}
            onBlur={() => {
              setTypedText('');
              inputProps.onBlur();
            }}
            selectTextOnFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            keyboardType="ascii-capable"
            returnKeyType="done"
            style={styles.input}
          />
        </View>
        {children}
      </View>
      {hasError && <FieldError message={strings.editor.hexError} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  input: { flex: 1, fontFamily: FONT_FAMILY.mono },
});
