import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/headers';
import { Row } from '../../components/Row';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { CardSurface } from '../../components/surfaces';
import { findSharedTheme } from '../../domain/theme/shareCode';
import type { SharedTheme } from '../../domain/theme/sharePayload';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';
import { ImportedThemeCard } from './ImportedThemeCard';
import { PasteField } from './PasteField';

interface PasteState {
  text: string;
  theme?: SharedTheme;
  error?: string;
}

function parsePaste(text: string): PasteState {
  if (text === '') {
    return { text };
  }
  const { theme, failure } = findSharedTheme(text);
  return theme
    ? { text, theme: { ...theme, name: theme.name || strings.sharing.unnamedTheme } }
    : { text, error: strings.sharing.failures[failure] };
}

export function ThemeImportScreen({ navigation }: RootScreenProps<'ThemeImport'>): ReactElement {
  const [{ text, theme, error }, setPaste] = useState<PasteState>({ text: '' });

  function changeText(nextText: string): void {
    const paste = parsePaste(nextText);
    setPaste(paste);
    if (paste.theme) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(strings.sharing.formatFound(paste.theme.name));
    }
  }

  return (
    <Screen>
      <NavigationHeader title={strings.sharing.title} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {theme ? (
          <>
            <ImportedThemeCard {...theme} />
            <Button
              label={strings.sharing.openInEditor}
              onPress={() => navigation.navigate('ThemeEditor', { mode: 'import', ...theme })}
            />
            <Button
              variant="secondary"
              label={strings.sharing.pasteAnother}
              onPress={() => changeText('')}
            />
          </>
        ) : (
          <>
            <PasteField text={text} error={error} onChangeText={changeText} />
            <CardSurface style={styles.help}>
              <Row
                icon="chatbubble-ellipses"
                title={strings.sharing.introTitle}
                subtitle={strings.sharing.introMessage}
              />
              <Row
                icon="share-social"
                accent="violet"
                title={strings.sharing.shareHelpTitle}
                subtitle={strings.sharing.shareHelpMessage}
              />
            </CardSurface>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  help: { paddingVertical: SPACING.xs },
});
