import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { FAN_ASPECT_RATIO } from './KeyboardFan';

const MAX_COLUMN_WIDTH = 520;
const MIN_TWO_COLUMN_WIDTH = 600;
const MIN_SPACIOUS_HEIGHT = 740;
const MIN_FAN_WIDTH = 120;

/** The height of everything but the illustration, in the compact layout. */
const RESERVED_HEIGHT = { oneColumn: 500, twoColumns: 260 };

interface SetupLayout {
  /** Smaller gaps and title, and a footer of one row. */
  isCompact: boolean;
  hasTwoColumns: boolean;
  columnWidth: number;
  /** Null when there is no room for the illustration. */
  fanWidth: number | null;
}

/** Shrinks the illustration first, so that the whole guide fits without scrolling. */
export function useSetupLayout(): SetupLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const height = frame.height - insets.top - insets.bottom;

  const isCompact = height < MIN_SPACIOUS_HEIGHT;
  const hasTwoColumns = isCompact && width >= MIN_TWO_COLUMN_WIDTH;
  const columnWidth = hasTwoColumns ? (width - SPACING.lg) / 2 : Math.min(width, MAX_COLUMN_WIDTH);
  const freeHeight = height - RESERVED_HEIGHT[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const fanWidth = Math.min(columnWidth, freeHeight / FAN_ASPECT_RATIO);
  return {
    isCompact,
    hasTwoColumns,
    columnWidth,
    fanWidth: fanWidth < MIN_FAN_WIDTH ? null : fanWidth,
  };
}
