import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { ResultRow } from '../../components/ResultRow';
import type { TestResult } from '../../domain/typing-test/testResult';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { CARD_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '../../styles/tokens';

/** A release past this distance deletes the row. */
const DELETE_THRESHOLD = 96;
const SPRING = { duration: MOTION_DURATION_MS, dampingRatio: 1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.common.delete }];

interface SwipeableResultRowProps {
  result: TestResult;
  todayMs: number;
  isBest: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Resolves whether the result was deleted. */
  onDelete(result: TestResult): Promise<boolean>;
}

function DeleteBackground({ translation }: { translation: SharedValue<number> }): ReactElement {
  const colors = useColors();
  // Behind a closed row, the fill would show through the antialiased corners of the card.
  const visibility = useAnimatedStyle(() => ({ opacity: translation.get() < 0 ? 1 : 0 }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.deleteBackground, { backgroundColor: colors.destructiveFill }, visibility]}
    >
      <Icon name="trash" color="onPrimary" size={22} />
    </Animated.View>
  );
}

function renderDeleteBackground(
  _progress: SharedValue<number>,
  translation: SharedValue<number>,
): ReactElement {
  return <DeleteBackground translation={translation} />;
}

/** One slice of the list's card. The first and last slices have its rounded corners. */
export const SwipeableResultRow = memo(function SwipeableResultRowContent({
  result,
  todayMs,
  isBest,
  isFirst,
  isLast,
  onDelete,
}: SwipeableResultRowProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const deleteResult = async (): Promise<void> => {
    if (!(await onDelete(result))) {
      swipeableRef.current?.close();
    }
  };
  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING}
      onSwipeableOpen={deleteResult}
      containerStyle={[isFirst && styles.first, isLast && styles.last]}
    >
      <ResultRow
        testID="history-row"
        result={result}
        todayMs={todayMs}
        isBest={isBest}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={deleteResult}
        style={[
          !isFirst && styles.divided,
          { backgroundColor: colors.card, borderColor: colors.divider },
        ]}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
  divided: { borderTopWidth: 1 },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
  },
});
