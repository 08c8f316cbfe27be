import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ThemeThumbnail } from '../../components/keyboard/ThemeThumbnail';
import { Touchable } from '../../components/Touchable';
import { getFont } from '../../data/fonts';
import type { Theme } from '../../domain/theme/theme';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { CARD_SHADOW, RADIUS, SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

const BADGE_SIZE = 22;
const RING_WIDTH = 2.5;

interface ThemeCardProps {
  theme: Theme;
  width: number;
  isActive: boolean;
}

export const ThemeCard = memo(function ThemeCardView({
  theme,
  width,
  isActive,
}: ThemeCardProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const fontName = getFont(theme.fontFamily).displayName;
  return (
    <Touchable
      aria-label={strings.themes.formatCardLabel(theme.name, fontName, isActive)}
      onPress={() => navigation.navigate('ThemeDetail', { themeId: theme.id })}
      style={[styles.card, { width, backgroundColor: colors.card }]}
    >
      <View style={styles.thumbnail}>
        <ThemeThumbnail themeStyle={theme} width={width} />
      </View>
      <View style={styles.caption}>
        <View style={styles.names}>
          <AppText variant="row" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {theme.name}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {fontName}
          </AppText>
        </View>
        {isActive && (
          <View testID="active-badge" style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Icon name="checkmark" color="onPrimary" size={15} />
          </View>
        )}
      </View>
      {isActive && <View style={[styles.ring, { borderColor: colors.primary }]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  thumbnail: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  names: { flex: 1 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.card + RING_WIDTH,
    pointerEvents: 'none',
  },
});
