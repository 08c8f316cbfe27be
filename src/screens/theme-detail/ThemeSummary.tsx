import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/surfaces';
import { getFont } from '../../data/fonts';
import type { Theme } from '../../domain/theme/theme';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';

const SWATCH_SIZE = 28;

export function ThemeCaption({
  theme,
  centered,
}: {
  theme: Theme;
  centered?: boolean;
}): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" centered={centered}>
      {strings.themeDetail.formatSummary(
        theme.builtIn,
        getFont(theme.fontFamily).displayName,
        strings.common.keyStyles[theme.keyStyle],
      )}
    </AppText>
  );
}

/** The theme's name in its own font, with its palette. */
export function ThemeSummary({ theme }: { theme: Theme }): ReactElement {
  const colors = useColors();
  const palette = [theme.keyColor, theme.keyTextColor, theme.backgroundColor, theme.accentColor];
  // The theme's font size compensates for fonts that are unusually large or small.
  const fontSize = Math.max(theme.fontSize, 14) * 1.15;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText
          numberOfLines={2}
          style={{ fontFamily: theme.fontFamily, fontSize, lineHeight: fontSize * 1.4 }}
        >
          {theme.name}
        </AppText>
        <ThemeCaption theme={theme} />
      </View>
      <View style={styles.palette}>
        {palette.map((backgroundColor, index) => (
          <View
            key={index}
            style={[styles.swatch, { backgroundColor, borderColor: colors.track }]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  palette: { flexDirection: 'row' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    marginLeft: -SPACING.sm,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
  },
});
