import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Stat } from '../../components/Stat';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { TimeBar } from './TimeBar';

const { run, accuracy: accuracyLabel, formatPercent, noValue, wpmUnit } = strings.speedTest;

interface RunHeaderProps {
  durationSec: number;
  remainingSec: number;
  wpm: number | undefined;
  /** Undefined while nothing is typed. */
  accuracy: number | undefined;
  /** Puts the buttons on the line of the figures, where the keyboard leaves little height. */
  isCompact: boolean;
  onClose(): void;
  onRestart(): void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const RunHeader = memo(function RunHeaderContent({
  durationSec,
  remainingSec,
  wpm,
  accuracy,
  isCompact,
  onClose,
  onRestart,
}: RunHeaderProps): ReactElement {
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
          style={isCompact ? styles.compactStat : styles.stat}
        />
        <Stat
          label={accuracyLabel}
          value={accuracy === undefined ? noValue : formatPercent(accuracy)}
          style={isCompact ? styles.compactStat : styles.stat}
        />
        {isCompact && restartButton}
      </View>
      <TimeBar remainingFraction={remainingSec / durationSec} />
    </View>
  );
});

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
  compactStat: { minWidth: 50 },
});
