import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../components/headers';
import { ThemedKeyboard } from '../../components/keyboard/ThemedKeyboard';
import { screenStyles } from '../../components/Screen';
import { Page } from '../../components/surfaces';
import type { Theme } from '../../domain/theme/theme';
import { useThemeById } from '../../hooks/useThemes';
import type { RootScreenProps } from '../../navigation/routes';
import { CARD_GAP, PAGE_MARGIN } from '../../styles/tokens';
import { CustomThemeButtons } from './CustomThemeButtons';
import { TestField } from './TestField';
import { ThemeActions } from './ThemeActions';
import { ThemeCaption, ThemeSummary } from './ThemeSummary';

const MAX_KEYBOARD_HEIGHT_FRACTION = 0.42;
/** Below this screen height a caption replaces the summary card, so that the actions fit. */
const MIN_REGULAR_HEIGHT = 660;

/** Keeps returning a deleted theme, so that the screen stays drawn while it closes. */
function useLastKnownTheme(theme: Theme | undefined): Theme | undefined {
  const [lastTheme, setLastTheme] = useState(theme);
  if (theme && theme !== lastTheme) {
    setLastTheme(theme);
  }
  return theme ?? lastTheme;
}

export function ThemeDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ThemeDetail'>): ReactElement {
  const storedTheme = useThemeById(route.params.themeId);
  const theme = useLastKnownTheme(storedTheme);
  // A deletion can finish while another screen is on top, so this also runs on each return.
  useFocusEffect(
    useCallback(() => {
      if (!storedTheme) {
        navigation.goBack();
      }
    }, [navigation, storedTheme]),
  );

  const frame = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();

  // One entry per key press, so that delete removes a whole emoji without a segmenter.
  const [insertions, setInsertions] = useState<string[]>([]);
  const insertText = useCallback((text: string) => setInsertions(list => [...list, text]), []);
  const deleteText = useCallback(() => setInsertions(list => list.slice(0, -1)), []);

  if (!theme) {
    throw new Error(`themeId must name a theme, received "${route.params.themeId}"`);
  }

  const sidePadding = { paddingLeft: left, paddingRight: right };
  const isShort = frame.height < MIN_REGULAR_HEIGHT;
  const isSideBySide = isShort && frame.width > frame.height;
  return (
    <Page>
      <View style={[styles.upperArea, sidePadding, { paddingTop: top }]}>
        <NavigationHeader
          title={theme.name}
          trailing={!theme.builtIn && <CustomThemeButtons theme={theme} />}
        />
        <View style={isSideBySide ? styles.row : [styles.column, screenStyles.column]}>
          <ScrollView
            style={isSideBySide ? styles.half : styles.stackedActions}
            contentContainerStyle={styles.actions}
            alwaysBounceVertical={false}
          >
            {isShort ? <ThemeCaption theme={theme} centered /> : <ThemeSummary theme={theme} />}
            <ThemeActions theme={theme} />
          </ScrollView>
          <View style={[styles.field, isSideBySide && styles.half]}>
            <TestField text={insertions.join('')} onClear={() => setInsertions([])} />
          </View>
        </View>
      </View>
      <ThemedKeyboard
        themeStyle={theme}
        width={frame.width - left - right}
        maxHeight={frame.height * MAX_KEYBOARD_HEIGHT_FRACTION}
        onInsert={insertText}
        onDelete={deleteText}
        style={[sidePadding, { paddingBottom: bottom }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  upperArea: { flex: 1 },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
  half: { flex: 1 },
  // The negative margin keeps the scroll view from clipping the card shadows.
  stackedActions: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN, paddingHorizontal: PAGE_MARGIN },
  actions: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  field: { flexGrow: 1, paddingBottom: CARD_GAP },
});
