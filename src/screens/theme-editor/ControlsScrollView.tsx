import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP, PAGE_MARGIN, SPACING } from '../../styles/tokens';

const REVEAL_MARGIN = SPACING.sm;

interface ScrollControl {
  /** Scrolls the least distance that shows `view`, or its top if it is taller than the viewport. */
  revealView(view: ViewInstance | null): void;
  /** Reveals `view` now, and whenever the viewport or the content resizes until it is released. */
  holdViewVisible(view: ViewInstance | null): void;
  releaseView(view: ViewInstance | null): void;
  setScrollEnabled(isEnabled: boolean): void;
}

const ScrollControlContext = createContext<ScrollControl | null>(null);

export function useScrollControl(): ScrollControl {
  const scrollControl = useContext(ScrollControlContext);
  if (scrollControl === null) {
    throw new Error('useScrollControl requires a ControlsScrollView');
  }
  return scrollControl;
}

export function ControlsScrollView({
  bottomPadding,
  children,
}: PropsWithChildren<{ bottomPadding: number }>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const heldView = useRef<ViewInstance | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const [isScrollEnabled, setScrollEnabled] = useState(true);

  const scrollControl = useMemo<ScrollControl>(() => {
    function revealView(view: ViewInstance | null): void {
      if (!view || !contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGIN - viewport.current.height;
        const maxOffset = top - REVEAL_MARGIN;
        const y = Math.min(Math.max(viewport.current.offset, minOffset), maxOffset);
        scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
      });
    }
    return {
      revealView,
      holdViewVisible(view) {
        heldView.current = view;
        revealView(view);
      },
      releaseView(view) {
        if (heldView.current === view) {
          heldView.current = null;
        }
      },
      setScrollEnabled,
    };
  }, [isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
      style={styles.scrollView}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollControl.revealView(heldView.current);
      }}
      onContentSizeChange={() => scrollControl.revealView(heldView.current)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <ScrollControlContext value={scrollControl}>{children}</ScrollControlContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
});
