import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';

const { start, formatWpmWithUnit } = strings.speedTest;

interface BestLineProps {
  durationSec: number;
  bestWpm: number | undefined;
}

export function BestLine({ durationSec, bestWpm }: BestLineProps): ReactElement {
  const hasBest = bestWpm !== undefined;
  return (
    <View style={styles.line}>
      <Icon
        name={hasBest ? 'trophy' : 'trophy-outline'}
        color={hasBest ? 'amber' : 'secondaryText'}
        size={16}
      />
      <AppText color="secondaryText" style={styles.text}>
        {hasBest ? `${start.best(durationSec)} ` : start.noBest(durationSec)}
        {hasBest && <AppText variant="row">{formatWpmWithUnit(bestWpm)}</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
