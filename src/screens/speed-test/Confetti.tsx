import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../styles/appTheme';
import type { AccentRole } from '../../styles/colors';

/** Lets the run view slide away first. */
const BURST_DELAY_MS = 350;
const BURST_TIMING = { duration: 250, easing: Easing.out(Easing.back(2)) };

interface Piece {
  /** The distance from the nearer side of the card, as a percentage of its width. */
  inset: number;
  top: number;
  angle: number;
  color: AccentRole;
  isRound?: boolean;
}

const LEFT_PIECES: Piece[] = [
  { inset: 6, top: 22, angle: -35, color: 'pink' },
  { inset: 14, top: 52, angle: 0, color: 'amber', isRound: true },
  { inset: 5, top: 76, angle: 25, color: 'teal' },
  { inset: 13, top: 104, angle: -65, color: 'violet' },
  { inset: 7, top: 134, angle: 0, color: 'green', isRound: true },
];

const RIGHT_PIECES: Piece[] = [
  { inset: 8, top: 18, angle: 0, color: 'teal', isRound: true },
  { inset: 13, top: 50, angle: 40, color: 'green' },
  { inset: 4, top: 72, angle: -20, color: 'amber' },
  { inset: 12, top: 102, angle: 0, color: 'pink', isRound: true },
  { inset: 6, top: 128, angle: 60, color: 'blue' },
];

function PieceView({ piece, side }: { piece: Piece; side: 'left' | 'right' }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        piece.isRound ? styles.dot : styles.strip,
        {
          [side]: `${piece.inset}%`,
          top: piece.top,
          backgroundColor: colors[piece.color],
          transform: [{ rotate: `${piece.angle}deg` }],
        },
      ]}
    />
  );
}

/** Bursts from the score to the sides of its card, and stays there. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(BURST_DELAY_MS, withTiming(1, BURST_TIMING))), [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.area, burstStyle]}>
      {LEFT_PIECES.map(piece => (
        <PieceView key={piece.top} piece={piece} side="left" />
      ))}
      {RIGHT_PIECES.map(piece => (
        <PieceView key={piece.top} piece={piece} side="right" />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, height: 160, pointerEvents: 'none' },
  strip: { position: 'absolute', width: 6, height: 14, borderRadius: 3 },
  dot: { position: 'absolute', width: 8, height: 8, borderRadius: 4 },
});
