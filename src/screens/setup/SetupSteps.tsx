import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/surfaces';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import type { SetupProgress, SetupStep } from './setupProgress';

const BADGE_SIZE = 30;

function StepRow({ step, stepNumber }: { step: SetupStep; stepNumber: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="listitem"
      aria-label={strings.setup.stepLabel(stepNumber, step.title, step.detail, step.isComplete)}
      style={styles.step}
    >
      <View
        style={[styles.badge, { backgroundColor: colors[step.isComplete ? 'green' : 'selected'] }]}
      >
        {step.isComplete ? (
          <Icon name="checkmark-sharp" color="card" size={18} />
        ) : (
          <AppText variant="row" color="link" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {stepNumber}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="row">{step.title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {step.detail}
        </AppText>
      </View>
    </View>
  );
}

export function SetupSteps({ progress }: { progress: SetupProgress }): ReactElement {
  const { openSettings, showKeyboardPicker } = useSystemSettings();
  return (
    <Card style={styles.card}>
      <View role="list" style={styles.steps}>
        {progress.steps.map((step, index) => (
          <StepRow key={step.title} step={step} stepNumber={index + 1} />
        ))}
      </View>
      {progress.actions.map((action, index) => (
        <Button
          key={action}
          label={strings.setup[action]}
          variant={index === 0 && !progress.isDonePrimary ? 'primary' : 'tinted'}
          onPress={action === 'openSettings' ? openSettings : showKeyboardPicker}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  steps: { gap: SPACING.lg, paddingBottom: 2 },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
