import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_MARGIN } from '../../styles/tokens';

const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 176;

interface GridMetrics {
  columnCount: number;
  cardWidth: number;
  visibleRowCount: number;
}

export function useGridMetrics(): GridMetrics {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const gridWidth = frame.width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((gridWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)),
  );
  const cardWidth = (gridWidth + CARD_GAP) / columnCount - CARD_GAP;
  // A card is about as tall as it is wide.
  return { columnCount, cardWidth, visibleRowCount: Math.ceil(frame.height / cardWidth) };
}
