import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeThumbnail } from '../../components/keyboard/ThemeThumbnail';
import { findBuiltInTheme, MINIMAL_THEME } from '../../data/builtInThemes';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { useColors } from '../../styles/appTheme';
import { OVERLAY_SHADOW } from '../../styles/tokens';

/** Height divided by width. */
export const FAN_ASPECT_RATIO = 0.38;
const CORNER_RADIUS_FRACTION = 0.028;

/** In drawing order. Widths and offsets are fractions of the illustration's width. */
const CARDS = [
  { themeId: 'sakura', width: 0.48, offsetX: -0.235, offsetY: 0.035, rotation: '-9deg' },
  { themeId: 'sunset', width: 0.48, offsetX: 0.235, offsetY: 0.035, rotation: '9deg' },
  { themeId: 'neon', width: 0.56, offsetX: 0, offsetY: -0.01, rotation: '0deg' },
];

/** A decorative illustration of three built-in themes. */
export function KeyboardFan({ width }: { width: number }): ReactElement {
  const colors = useColors();
  const borderRadius = width * CORNER_RADIUS_FRACTION;
  return (
    <View aria-hidden style={[styles.fan, { width, height: width * FAN_ASPECT_RATIO }]}>
      {CARDS.map(card => {
        const transform = [
          { translateX: card.offsetX * width },
          { translateY: card.offsetY * width },
          { rotate: card.rotation },
        ];
        return (
          <View
            key={card.themeId}
            style={[styles.card, { transform, borderRadius, backgroundColor: colors.divider }]}
          >
            <View style={[styles.clip, { borderRadius }]}>
              <ThemeThumbnail
                themeStyle={findBuiltInTheme(card.themeId) ?? MINIMAL_THEME}
                width={Math.round(card.width * width)}
                preferences={DEFAULT_SETTINGS}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // The padding outlines a dark keyboard on the dark page.
  card: {
    position: 'absolute',
    padding: 1,

    boxShadow: OVERLAY_SHADOW,
  },
  clip: { overflow: 'hidden' },
});
