import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { strings } from '../localization/strings';
import { useColors } from '../styles/appTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Themes: 'color-palette',
  SpeedTest: 'speedometer',
  History: 'stats-chart',
  Settings: 'settings',
} as const;

/** iOS has no trait for a tab. VoiceOver announces the children of a "tabbar" as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** Replaces the stock bar, which sets `fontWeight` on its labels and has a fixed height. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedTabOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.divider, paddingBottom: insets.bottom },
        selectedTabOptions?.tabBarStyle as StyleProp<ViewStyle>,
      ]}
    >
      <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'link' : 'secondaryText';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={strings.common.tabs[name]}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
                size={24}
              />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {strings.common.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  label: { fontSize: 11, lineHeight: 14 },
});
