import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen, useBottomPadding } from '../../components/Screen';
import { CardSurface } from '../../components/surfaces';
import { useServices } from '../../context/services';
import { strings } from '../../localization/strings';
import { CARD_GAP, PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { KeyboardFan } from './KeyboardFan';
import { SetupSteps } from './SetupSteps';
import { TestField } from './TestField';
import { useFinishSetup, useSetupProgress } from './useSetup';

const MAX_COLUMN_WIDTH = 520;
/** Below this safe height, the footer is one row. */
const MIN_STACKED_FOOTER_HEIGHT = 740;
/** Below this safe height, a single column has no room for the illustration. */
const MIN_ILLUSTRATED_HEIGHT = 620;
const MIN_TWO_COLUMN_WIDTH = 620;

interface SetupLayout {
  hasTwoColumns: boolean;
  hasIllustration: boolean;
  isFooterStacked: boolean;
  columnWidth: number;
}

function useSetupLayout(): SetupLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const height = frame.height - insets.top - insets.bottom;
  const isShort = height < MIN_ILLUSTRATED_HEIGHT;
  const hasTwoColumns = isShort && width >= MIN_TWO_COLUMN_WIDTH;
  return {
    hasTwoColumns,
    hasIllustration: hasTwoColumns || !isShort,
    isFooterStacked: height >= MIN_STACKED_FOOTER_HEIGHT,
    columnWidth: hasTwoColumns ? (width - SPACING.xl) / 2 : Math.min(width, MAX_COLUMN_WIDTH),
  };
}

export function SetupScreen(): ReactElement {
  const { platform } = useServices();
  const progress = useSetupProgress();
  const finishSetup = useFinishSetup();
  const { hasTwoColumns, hasIllustration, isFooterStacked, columnWidth } = useSetupLayout();
  const paddingBottom = useBottomPadding();
  const maxWidth = hasTwoColumns ? undefined : columnWidth + 2 * PAGE_MARGIN;

  return (
    <Screen>
      <View style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[styles.content, hasTwoColumns && styles.twoColumns]}
        >
          <View style={[styles.header, { width: columnWidth }]}>
            {hasIllustration && <KeyboardFan width={columnWidth} />}
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant={hasIllustration ? 'title' : 'heading'}
                centered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {progress.isComplete ? strings.setup.readyTitle : strings.setup.title}
              </AppText>
              <AppText color="secondaryText" centered aria-live="polite">
                {progress.subtitle}
              </AppText>
            </View>
          </View>
          <View style={[styles.cards, { width: columnWidth }]}>
            <SetupSteps progress={progress} />
            <CardSurface>
              <Row icon="lock-closed" accent="green" {...strings.setup.notes[platform]} />
            </CardSurface>
          </View>
        </ScrollView>
        {/* Outside the scroll view, so that the field stays above the system keyboard. */}
        <View
          style={[styles.footer, !isFooterStacked && styles.footerRow, { maxWidth, paddingBottom }]}
        >
          <View style={!isFooterStacked && styles.fill}>
            <TestField />
          </View>
          <Button
            label={strings.setup.done}
            variant={progress.isDonePrimary ? 'primary' : 'secondary'}
            onPress={finishSetup}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  content: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  twoColumns: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  header: { gap: SPACING.lg },
  titles: { gap: 2 },
  cards: { gap: CARD_GAP },
  footer: {
    width: '100%',
    alignSelf: 'center',
    gap: CARD_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
  },
  footerRow: { flexDirection: 'row', gap: SPACING.sm },
});
