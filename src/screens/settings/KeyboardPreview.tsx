import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeThumbnail } from '../../components/keyboard/ThemeThumbnail';
import { useActiveTheme } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';

const KEYBOARD_WIDTH = 216;
/** Fits the tallest keyboard, so that no control below moves when a preference changes. */
const PREVIEW_HEIGHT = 216;
const BEZEL_WIDTH = 4;
const SCREEN_RADIUS = 14;

/** The lower half of a phone, with the active theme and the stored layout, rows and height. */
export function KeyboardPreview(): ReactElement {
  const colors = useColors();
  const activeTheme = useActiveTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={strings.settings.previewLabel}
      style={[styles.preview, { backgroundColor: colors.inset }]}
    >
      <View style={[styles.bezel, { backgroundColor: colors.secondaryText }]}>
        <View style={[styles.screen, { backgroundColor: colors.card }]}>
          <View style={styles.screenContent}>
            <View style={styles.messages}>
              <View style={[styles.sentMessage, { backgroundColor: colors.primary }]} />
              <View style={[styles.receivedMessage, { backgroundColor: colors.divider }]} />
              <View style={[styles.sentMessage, { backgroundColor: colors.primary }]} />
            </View>
            <ThemeThumbnail themeStyle={activeTheme} width={KEYBOARD_WIDTH} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: PREVIEW_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingTop: 0,
  },
  bezel: {
    padding: BEZEL_WIDTH,
    paddingTop: 0,
    borderBottomLeftRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    borderBottomRightRadius: SCREEN_RADIUS + BEZEL_WIDTH,
  },
  screen: {
    flex: 1,
    width: KEYBOARD_WIDTH,
    overflow: 'hidden',
    borderBottomLeftRadius: SCREEN_RADIUS,
    borderBottomRightRadius: SCREEN_RADIUS,
  },
  screenContent: { position: 'absolute', bottom: 0 },
  messages: { gap: 6, padding: SPACING.sm },
  sentMessage: { width: 84, height: 20, alignSelf: 'flex-end', borderRadius: 10 },
  receivedMessage: { width: 120, height: 20, borderRadius: 10 },
});
