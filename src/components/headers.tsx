import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../localization/strings';
import { MIN_TARGET_SIZE, PAGE_MARGIN, SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Room for two icon buttons or one text button. */
const CONTROLS_WIDTH = 80;
/** Aligns the chevron, not its touch target, with the page margin. */
const BACK_BUTTON_OFFSET = -SPACING.md;

interface TitleProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a tab. It is the first item of the scrolling content. */
export function ScreenTitle({ title, children }: TitleProps): ReactElement {
  return (
    <View style={styles.screenTitle}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.fill}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SectionTitle({ title, children }: TitleProps): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <AppText role="heading" variant="section" style={styles.shrink}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={strings.common.back}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
}

interface NavigationHeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The pinned bar of a pushed screen. A long title takes the space that the sides do not need. */
export function NavigationHeader({
  title,
  leading,
  trailing,
}: NavigationHeaderProps): ReactElement {
  return (
    <View style={styles.navigationHeader}>
      <View style={[styles.leading, Boolean(leading) && styles.controls]}>
        {leading === undefined ? <BackButton /> : leading}
      </View>
      <AppText
        role="heading"
        variant="button"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.shrink}
      >
        {title}
      </AppText>
      <View style={[styles.trailing, Boolean(trailing) && styles.controls]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  screenTitle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  navigationHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.xs,
  },
  leading: { flex: 1, minWidth: MIN_TARGET_SIZE + BACK_BUTTON_OFFSET, flexDirection: 'row' },
  trailing: { flex: 1, flexDirection: 'row-reverse' },
  controls: { minWidth: CONTROLS_WIDTH },
  backButton: { marginLeft: BACK_BUTTON_OFFSET },
});
