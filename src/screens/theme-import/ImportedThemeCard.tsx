import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ThemedKeyboard } from '../../components/keyboard/ThemedKeyboard';
import { CardSurface } from '../../components/surfaces';
import type { SharedTheme } from '../../domain/theme/sharePayload';
import { strings } from '../../localization/strings';
import { RADIUS, SPACING } from '../../styles/tokens';

const MAX_PREVIEW_HEIGHT_FRACTION = 0.33;

export function ImportedThemeCard({ name, style }: SharedTheme): ReactElement {
  const [width, setWidth] = useState(0);
  const maxHeight = useSafeAreaFrame().height * MAX_PREVIEW_HEIGHT_FRACTION;
  return (
    <CardSurface>
      <View style={styles.preview} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <ThemedKeyboard themeStyle={style} width={width} maxHeight={maxHeight} />}
      </View>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {strings.sharing.nothingSaved}
          </AppText>
        </View>
        <Icon name="checkmark-circle" color="correct" size={24} />
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  preview: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
