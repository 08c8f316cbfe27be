import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { useScrollToSteps } from './useScrollToSteps';
import { useFinishSetup, useSetupProgress } from './useSetup';
import { useSetupLayout } from './useSetupLayout';

function PrivacyNote(): ReactElement {
  const { platform } = useServices();
  return (
    <CardSurface>
      <Row icon="lock-closed" accent="green" {...strings.setup.notes[platform]} />
    </CardSurface>
  );
}

export function SetupScreen(): ReactElement {
  const progress = useSetupProgress();
  const finishSetup = useFinishSetup();
  const { isCompact, hasTwoColumns, columnWidth, fanWidth } = useSetupLayout();
  const [isTyping, setIsTyping] = useState(false);
  const { scrollViewRef, onViewportLayout, onStepsLayout } = useScrollToSteps(isTyping);
  const paddingBottom = useBottomPadding();
  const gap = isCompact ? SPACING.sm : SPACING.lg;
  const footerWidth = hasTwoColumns ? '100%' : columnWidth + 2 * PAGE_MARGIN;

  return (
    <Screen>
      <View style={styles.page}>
        <ScrollView
          ref={scrollViewRef}
          onLayout={onViewportLayout}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[
            styles.content,
            { gap, paddingTop: gap },
            hasTwoColumns && styles.twoColumns,
          ]}
        >
          <View style={{ width: columnWidth, gap }}>
            {fanWidth !== null && <KeyboardFan width={fanWidth} />}
            <View>
              <AppText
                role="heading"
                variant={isCompact ? 'heading' : 'title'}
                centered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {progress.isComplete ? strings.setup.readyTitle : strings.setup.title}
              </AppText>
              <AppText color="secondaryText" centered aria-live="polite">
                {progress.subtitle}
              </AppText>
            </View>
            {hasTwoColumns && <PrivacyNote />}
          </View>
          <View onLayout={onStepsLayout} style={[styles.cards, { width: columnWidth }]}>
            <SetupSteps progress={progress} />
            {!hasTwoColumns && <PrivacyNote />}
          </View>
        </ScrollView>
        {/* Outside the scroll view, so that the field stays above the system keyboard. */}
        <View
          style={[
            styles.footer,
            isCompact && styles.footerRow,
            { width: footerWidth, paddingBottom },
          ]}
        >
          <View style={isCompact && styles.fill}>
            <TestField isFocused={isTyping} onFocusChange={setIsTyping} />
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
  content: { alignItems: 'center', paddingBottom: CARD_GAP / 2 },
  twoColumns: {
    flexDirection: 'row',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  cards: { gap: CARD_GAP },
  footer: {
    alignSelf: 'center',
    gap: CARD_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: CARD_GAP / 2,
  },
  footerRow: { flexDirection: 'row', gap: SPACING.sm },
});
