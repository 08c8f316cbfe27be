import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Stat } from '../../components/Stat';
import { getBestPath } from '../../domain/typing-test/alignment';
import { calculateAccuracy } from '../../domain/typing-test/metrics';
import type { TestSession } from '../../domain/typing-test/testSession';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';
import { TimeBar } from './TimeBar';

const { run, accuracy: accuracyLabel, formatPercent, noValue, wpmUnit } = strings.speedTest;

interface RunHeaderProps {
  store: TestSessionStore;
  /** Puts the buttons on the line of the figures, where the keyboard leaves little height. */
  isCompact: boolean;
  onClose(): void;
  onRestart(): void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns whole percent, so that few keystrokes change it, or undefined if nothing is typed. */
function getLiveAccuracy({ alignment }: TestSession): number | undefined {
  const { correctChars, typedChars } = getBestPath(alignment);
  return typedChars === 0 ? undefined : Math.floor(calculateAccuracy(correctChars, typedChars));
}

function LiveAccuracy({
  store,
  style,
}: {
  store: TestSessionStore;
  style: ViewStyle;
}): ReactElement {
  const accuracy = useSessionValue(store, getLiveAccuracy);
  const value = accuracy === undefined ? noValue : formatPercent(accuracy);
  return <Stat label={accuracyLabel} value={value} style={style} />;
}

export function RunHeader({ store, isCompact, onClose, onRestart }: RunHeaderProps): ReactElement {
  const durationSec = useSessionValue(store, session => session.durationSec);
  const remainingSec = useSessionValue(store, session =>
    Math.ceil(durationSec - session.elapsedSec),
  );
  const wpm = useSessionValue(store, session => session.liveWpm);
  const statStyle = isCompact ? styles.compactStat : styles.stat;
  const closeButton = (
    <IconButton icon="close" label={run.close} onPress={onClose} style={styles.close} />
  );
  const restartButton = (
    <IconButton icon="refresh" label={run.restart} onPress={onRestart} style={styles.restart} />
  );
  return (
    <View style={styles.header}>
      {!isCompact && (
        <View style={styles.buttons}>
          {closeButton}
          {restartButton}
        </View>
      )}
      <View style={styles.figures}>
        {isCompact && closeButton}
        <AppText
          role="timer"
          aria-label={run.timeLeft(remainingSec)}
          variant="title"
          tabular
          maxFontSizeMultiplier={1}
          style={[styles.countdown, !isCompact && styles.largeCountdown]}
        >
          {formatCountdown(remainingSec)}
        </AppText>
        <Stat
          label={wpmUnit}
          value={wpm === undefined ? noValue : String(Math.round(wpm))}
          style={statStyle}
        />
        <LiveAccuracy store={store} style={statStyle} />
        {isCompact && restartButton}
      </View>
      <TimeBar remainingFraction={remainingSec / durationSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  // Aligns the icons, not their touch targets, with the page margin.
  close: { marginLeft: -SPACING.md },
  restart: { marginRight: -SPACING.md },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingBottom: 2 },
  countdown: { flexGrow: 1 },
  largeCountdown: { fontSize: 46, lineHeight: 56, letterSpacing: -1 },
  stat: { minWidth: 72 },
  compactStat: { minWidth: 58 },
});
