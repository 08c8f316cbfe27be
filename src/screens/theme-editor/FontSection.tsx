import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CardSurface } from '../../components/surfaces';
import { Touchable } from '../../components/Touchable';
import { BUILT_IN_THEMES } from '../../data/builtInThemes';
import { FONTS, type FontAsset } from '../../data/fonts';
import { setStyleValues } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { useDraftEditor, useDraftValue } from './DraftProvider';

const GRID_GAP = SPACING.sm;

/** Fonts differ in apparent size, so each sample uses the size of the font's built-in theme. */
const SAMPLE_SIZES = new Map(BUILT_IN_THEMES.map(theme => [theme.fontFamily, theme.fontSize]));

function FontOption({ font, isSelected }: { font: FontAsset; isSelected: boolean }): ReactElement {
  const colors = useColors();
  const { change } = useDraftEditor();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={font.displayName}
      onPress={() => change(draft => setStyleValues(draft, { fontFamily: font.id }))}
      style={styles.cell}
    >
      <CardSurface style={[styles.card, { borderColor: colors[isSelected ? 'link' : 'card'] }]}>
        <View style={styles.sampleRow}>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.sample, { fontFamily: font.id, fontSize: SAMPLE_SIZES.get(font.id) }]}
          >
            {strings.editor.fontSample}
          </AppText>
          {isSelected && <Icon name="checkmark-circle" color="link" />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {font.displayName}
        </AppText>
      </CardSurface>
    </Touchable>
  );
}

export function FontSection(): ReactElement {
  const fontFamily = useDraftValue('style.fontFamily');
  return (
    <View role="radiogroup" aria-label={strings.editor.sections.font} style={styles.grid}>
      {FONTS.map(font => (
        <FontOption key={font.id} font={font} isSelected={font.id === fontFamily} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { width: '50%', padding: GRID_GAP / 2 },
  card: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderWidth: 2 },
  sampleRow: { flexDirection: 'row', alignItems: 'center' },
  sample: { flex: 1, lineHeight: 36 },
});
