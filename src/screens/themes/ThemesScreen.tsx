import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Card } from '../../components/surfaces';
import { BUILT_IN_THEMES } from '../../data/builtInThemes';
import { filterThemesByName } from '../../domain/theme/themeName';
import { useActiveTheme, useCustomThemes } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';
import { CARD_GAP, PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { GroupTitle } from './GroupTitle';
import { SearchField } from './SearchField';
import { ThemeCard } from './ThemeCard';
import { createThemeListItems, type ThemeListItem } from './themeListItems';
import { ThemesHeader } from './ThemesHeader';
import { useGridMetrics } from './useGridMetrics';

const MIN_SEARCHABLE_THEME_COUNT = 12;

export function ThemesScreen(): ReactElement {
  const customThemes = useCustomThemes();
  const activeThemeId = useActiveTheme().id;
  const { columnCount, cardWidth, visibleRowCount } = useGridMetrics();
  const listRef = useRef<FlatList<ThemeListItem>>(null);
  useScrollToTop(listRef);

  const [query, setQuery] = useState('');
  const isSearchable = customThemes.length >= MIN_SEARCHABLE_THEME_COUNT;
  const matchingThemes = useMemo(
    () => filterThemesByName(customThemes, isSearchable ? query : ''),
    [customThemes, isSearchable, query],
  );
  const items = useMemo(
    () => createThemeListItems(matchingThemes, columnCount),
    [matchingThemes, columnCount],
  );

  const renderItem = ({ item }: { item: ThemeListItem }): ReactElement => (
    <View style={styles.row}>
      {item.kind === 'builtInTitle' ? (
        <GroupTitle title={strings.themes.builtIn} themeCount={BUILT_IN_THEMES.length} />
      ) : (
        item.themes.map(theme => (
          <ThemeCard
            key={theme.id}
            theme={theme}
            width={cardWidth}
            isActive={theme.id === activeThemeId}
          />
        ))
      )}
    </View>
  );

  return (
    <Screen>
      <FlatList
        ref={listRef}
        testID="theme-list"
        data={items}
        renderItem={renderItem}
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={2}
        windowSize={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ThemesHeader customThemeCount={customThemes.length}>
            {isSearchable && <SearchField query={query} onChangeQuery={setQuery} />}
            {isSearchable && matchingThemes.length === 0 && (
              <Card>
                <AppText color="secondaryText">
                  {strings.themes.formatNoMatches(query.trim())}
                </AppText>
              </Card>
            )}
          </ThemesHeader>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
