import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useState, type ReactElement } from 'react';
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
const ROW_PADDING = SPACING.lg - CELL_PADDING;

/** Returns the gap at which the card's edge crops a swatch in half, to show that the rows scroll. */
function calculateCellGap(viewportWidth: number): number {
  const wholeCellsWidth = viewportWidth - ROW_PADDING - MIN_TARGET_SIZE / 2;
  const wholeCellCount = Math.floor(wholeCellsWidth / MIN_TARGET_SIZE);
  return wholeCellCount > 0 ? wholeCellsWidth / wholeCellCount - MIN_TARGET_SIZE : 0;
}

export function SwatchGrid({ field }: { field: ColorField }): ReactElement {
  const { change } = useDraftEditor();
  const selectedColor = useFieldColor(field);
  const [gap, setGap] = useState(0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setGap(calculateCellGap(event.nativeEvent.layout.width))}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={strings.editor.showSwatches} style={styles.grid}>
        {SWATCH_ROWS.map((swatches, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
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
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: ROW_PADDING },
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { padding: CELL_PADDING },
});
