import Ionicons from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { SWATCH_ROWS, type SwatchId } from '../../../data/swatches';
import { pickBlackOrWhite } from '../../../domain/theme/color';
import { setColor, type ColorField } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { useDraftEditor } from '../DraftProvider';
import { ColorCircle } from './ColorCircle';
import { useFieldColor } from './useFieldColor';

const SWATCH_SIZE = 38;
const CELL_PADDING = (MIN_TARGET_SIZE - SWATCH_SIZE) / 2;

export function SwatchGrid({ field }: { field: ColorField }): ReactElement {
  const { change } = useDraftEditor();
  const selectedColor = useFieldColor(field);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={strings.editor.showSwatches} style={styles.grid}>
        {SWATCH_ROWS.map((swatches, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Object.entries(swatches).map(([swatchId, color]) => (
              <Touchable
                key={swatchId}
                role="radio"
                aria-checked={color === selectedColor}
                aria-label={strings.editor.swatches[swatchId as SwatchId]}
                onPress={() => change(draft => setColor(draft, field, color))}
                style={styles.cell}
              >
                <ColorCircle color={color} size={SWATCH_SIZE}>
                  {color === selectedColor && (
                    <Ionicons
                      aria-hidden
                      name="checkmark"
                      size={22}
                      color={pickBlackOrWhite(color)}
                    />
                  )}
                </ColorCircle>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The rows scroll to the card's edges, where a cropped swatch shows that there are more.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg - CELL_PADDING },
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  cell: { padding: CELL_PADDING },
});
