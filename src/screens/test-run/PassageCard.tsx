import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useColors } from '../../styles/appTheme';
import { CARD_SHADOW, RADIUS, SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { CharWidthProbe } from './CharWidthProbe';
import { chooseFontSize, countVisibleLines, createPassageGrid } from './passageGrid';
import { PassageView } from './PassageView';
import type { TestSessionStore } from './TestSessionStore';

const PADDING = { left: 20, right: SPACING.sm, vertical: SPACING.md };
const NOTICE_AREA_HEIGHT = 56;

export interface PassageNotice {
  icon: IconName;
  text: string;
}

interface PassageCardProps {
  store: TestSessionStore;
  width: number;
  maxHeight: number;
  /** Shown under the card, or over its last line if the keyboard leaves no room. */
  notice: PassageNotice | undefined;
  onPress(): void;
}

function Notice({ icon, text }: PassageNotice): ReactElement {
  const colors = useColors();
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.primary }]}>
      <Icon name={icon} color="onPrimary" size={16} />
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

export function PassageCard({
  store,
  width,
  maxHeight,
  notice,
  onPress,
}: PassageCardProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [measuredCharWidth, setMeasuredCharWidth] = useState<number>();
  const textWidth = width - PADDING.left - PADDING.right;
  const textHeight = maxHeight - 2 * PADDING.vertical;
  const fontSize = chooseFontSize(textWidth, textHeight, fontScale);
  const grid = useMemo(
    () => createPassageGrid(fontSize, measuredCharWidth),
    [fontSize, measuredCharWidth],
  );
  return (
    // Screen readers reach the lines and the field directly, so this is not a control for them.
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.area}>
      <View style={styles.cardAndNotice}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <CharWidthProbe fontSize={fontSize} onMeasure={setMeasuredCharWidth} />
          <PassageView
            store={store}
            grid={grid}
            columnCount={Math.floor(textWidth / grid.charWidth)}
            visibleLineCount={countVisibleLines(textHeight, grid)}
          />
        </View>
        {notice && <Notice {...notice} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  cardAndNotice: { maxHeight: '100%', paddingBottom: NOTICE_AREA_HEIGHT },
  card: {
    paddingLeft: PADDING.left,
    paddingRight: PADDING.right,
    paddingVertical: PADDING.vertical,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
  notice: {
    position: 'absolute',
    bottom: SPACING.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 999,
  },
});
