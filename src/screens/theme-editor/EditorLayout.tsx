import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { ControlsScrollView } from './ControlsScrollView';
import { EditorToolbar } from './EditorToolbar';
import { LivePreview } from './LivePreview';

/** The least width at which a landscape screen has the preview beside the controls. */
const MIN_TWO_COLUMN_WIDTH = 560;
const MAX_TWO_COLUMN_WIDTH = 1100;
/** The share of the height that the preview may take when it is above the controls. */
const MAX_PREVIEW_HEIGHT_FRACTION = { withToolbar: 0.285, withoutToolbar: 0.45 };
/** Below these heights, as with the system keyboard open, the toolbar scrolls with the controls. */
const MIN_PINNED_TOOLBAR_HEIGHT = { oneColumn: 460, twoColumns: 220 };
const TOOLBAR_HEIGHT = 64;
/** Estimates the first layout, so that the preview does not resize as the screen opens. */
const HEADER_HEIGHT = 52;

/** Pins the preview and the toolbar around the scrolling `children`. */
export function EditorLayout({ children }: PropsWithChildren): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState<number>();

  const height = measuredHeight ?? frame.height - insets.top - HEADER_HEIGHT;
  const safeWidth = frame.width - insets.left - insets.right;
  const hasTwoColumns = frame.width > frame.height && frame.width >= MIN_TWO_COLUMN_WIDTH;
  const width = Math.min(safeWidth, hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH);
  const contentWidth = hasTwoColumns ? (width - 3 * PAGE_MARGIN) / 2 : width - 2 * PAGE_MARGIN;
  const isToolbarPinned =
    height >= MIN_PINNED_TOOLBAR_HEIGHT[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const isToolbarAtBottom = isToolbarPinned && !hasTwoColumns;
  const bottomPadding = Math.max(insets.bottom, SPACING.sm);
  const maxPreviewHeight = hasTwoColumns
    ? height - (isToolbarPinned ? TOOLBAR_HEIGHT + bottomPadding : SPACING.md)
    : height * MAX_PREVIEW_HEIGHT_FRACTION[isToolbarPinned ? 'withToolbar' : 'withoutToolbar'];
  const toolbar = <EditorToolbar width={contentWidth} />;

  // Every layout keeps the controls at the same position in the tree, so a field keeps its focus.
  return (
    <View
      style={[styles.body, { width }, hasTwoColumns && styles.twoColumns]}
      onLayout={event => setMeasuredHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.previewPane, { width: contentWidth }]}>
        <LivePreview width={contentWidth} maxHeight={maxPreviewHeight} />
        {isToolbarPinned && hasTwoColumns && toolbar}
      </View>
      <ControlsScrollView bottomPadding={isToolbarAtBottom ? SPACING.xs : bottomPadding}>
        {children}
        {!isToolbarPinned && toolbar}
      </ControlsScrollView>
      {isToolbarAtBottom && (
        <View style={[styles.bottomBar, { paddingBottom: bottomPadding }]}>{toolbar}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, alignSelf: 'center' },
  twoColumns: { flexDirection: 'row' },
  previewPane: {
    justifyContent: 'center',
    gap: CARD_GAP,
    marginLeft: PAGE_MARGIN,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  bottomBar: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm },
});
