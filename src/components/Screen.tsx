import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from '../styles/tokens';
import { Page } from './surfaces';

/** The page colour, clear of the status bar, the side cutouts and the system keyboard. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Page style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Page>
  );
}

/** Returns the padding that keeps the end of the content clear of the home bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return SPACING.lg + (isAboveTabBar ? 0 : insets.bottom);
}

/** A scrolling, centred column of cards inside a Screen. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        screenStyles.column,
        styles.cards,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

export const screenStyles = StyleSheet.create({
  /** Page margins, and the width limit for tablets and landscape. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: CARD_GAP },
});
