import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenTitle } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { SetupBanner } from '../../components/SetupBanner';
import { StorageNoticeBanner } from '../../components/StorageNoticeBanner';
import { Card } from '../../components/surfaces';
import { strings } from '../../localization/strings';
import { CARD_GAP, SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { GroupTitle } from './GroupTitle';

/** Everything above the first card. `children` follow the "My themes" title. */
export function ThemesHeader({
  customThemeCount,
  children,
}: PropsWithChildren<{ customThemeCount: number }>): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const openEditor = (): void => navigation.navigate('ThemeEditor', { mode: 'create' });
  return (
    <View style={styles.header}>
      <ScreenTitle title={strings.themes.title}>
        <Button
          compact
          variant="plain"
          label={strings.themes.import}
          onPress={() => navigation.navigate('ThemeImport')}
          style={styles.importButton}
        />
        <IconButton
          icon="add"
          color="onPrimary"
          fill="primary"
          label={strings.themes.newTheme}
          onPress={openEditor}
        />
      </ScreenTitle>
      <SetupBanner />
      <StorageNoticeBanner />
      <GroupTitle title={strings.themes.myThemes} themeCount={customThemeCount} />
      {customThemeCount === 0 && (
        <Card style={[styles.emptyCard, !hasLargeText && styles.emptyRow]}>
          <AppText variant="row" style={!hasLargeText && styles.emptyTitle}>
            {strings.themes.emptyTitle}
          </AppText>
          <Button compact label={strings.themes.createTheme} onPress={openEditor} />
        </Card>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
  importButton: { marginRight: SPACING.sm },
  emptyCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
  emptyRow: { flexDirection: 'row', alignItems: 'center' },
  emptyTitle: { flex: 1 },
});
