import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';

import { listEmojis } from '../../domain/keyboard/emoji';
import type { EmojiCategoryId } from '../../domain/keyboard/key';
import type { EmojiPanelGeometry } from '../../domain/keyboard/keyGeometry';
import { Touchable } from '../Touchable';
import { getFrameStyle } from './KeyTargets';

const INITIAL_ROW_COUNT = 6;

interface EmojiGridProps {
  categoryId: EmojiCategoryId;
  panel: EmojiPanelGeometry;
  scale: number;
  onInsert?(text: string): void;
}

export const EmojiGrid = memo(function EmojiGridView({
  categoryId,
  panel,
  scale,
  onInsert,
}: EmojiGridProps): ReactElement {
  const emojis = useMemo(() => listEmojis(categoryId), [categoryId]);
  const cellSize = panel.cellSize * scale;
  return (
    <View style={getFrameStyle(panel.gridFrame, scale)}>
      <FlatList
        // A new list starts at the top, and FlatList cannot change `numColumns` in place.
        key={`${categoryId} ${panel.columnCount}`}
        data={emojis}
        keyExtractor={emoji => emoji.text}
        numColumns={panel.columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
        renderItem={({ item: emoji }) => (
          <Touchable
            aria-label={emoji.name}
            onPress={() => onInsert?.(emoji.text)}
            style={[styles.cell, { width: cellSize, height: cellSize }]}
          >
            <Text
              allowFontScaling={false}
              style={[styles.emoji, { fontSize: panel.fontSize * scale }]}
            >
              {emoji.text}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  // Android applies the text colour's alpha to emoji, and its default colour is translucent.
  emoji: { color: 'black' },
});
