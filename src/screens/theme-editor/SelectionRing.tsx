import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../styles/appTheme';

const RING_WIDTH = 2;
const RING_GAP = 2;
/** The space that the ring adds on each side of its content. */
export const RING_OUTSET = RING_WIDTH + RING_GAP;

interface SelectionRingProps extends PropsWithChildren {
  isSelected: boolean;
  /** The corner radius of the content. */
  radius: number;
}

/** For use on a card. It takes the same space whether or not it is selected. */
export function SelectionRing({ isSelected, radius, children }: SelectionRingProps): ReactElement {
  const borderColor = useColors()[isSelected ? 'link' : 'card'];
  return (
    <View style={[styles.ring, { borderColor, borderRadius: radius + RING_OUTSET }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: RING_WIDTH, padding: RING_GAP },
});
