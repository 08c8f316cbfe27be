import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../components/headers';
import { Icon } from '../../components/Icon';
import { ThemeThumbnail } from '../../components/keyboard/ThemeThumbnail';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { CardSurface } from '../../components/surfaces';
import { Touchable } from '../../components/Touchable';
import { LAYOUT_IDS, type LayoutId } from '../../domain/settings/settings';
import { useActiveTheme } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS, SPACING } from '../../styles/tokens';
import { useEditableSetting } from './useEditableSetting';

const text = strings.settings;

/** The preview's share of the width when it is beside the list. */
const LANDSCAPE_PREVIEW_FRACTION = 0.4;

interface LayoutOptionProps {
  layoutId: LayoutId;
  isSelected: boolean;
  onPress(): void;
}

function LayoutOption({ layoutId, isSelected, onPress }: LayoutOptionProps): ReactElement {
  const { title, subtitle } = text.layouts[layoutId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
    >
      <Row title={title} subtitle={subtitle}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'link' : 'track'}
          size={26}
        />
      </Row>
    </Touchable>
  );
}

export function KeyboardLayoutScreen(): ReactElement {
  const [selectedLayoutId, saveLayoutId] = useEditableSetting('layoutId');
  const activeTheme = useActiveTheme();
  const frame = useSafeAreaFrame();
  const isLandscape = frame.width > frame.height;
  const previewWidth = isLandscape
    ? Math.round(frame.width * LANDSCAPE_PREVIEW_FRACTION)
    : Math.min(frame.width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN;

  return (
    <Screen>
      <NavigationHeader title={text.layout} />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <CardSurface
          accessible
          role="img"
          aria-label={text.previewLabel}
          style={isLandscape ? styles.landscapePreview : styles.portraitPreview}
        >
          <View style={styles.previewClip}>
            <ThemeThumbnail
              themeStyle={activeTheme}
              width={previewWidth}
              preferences={{ layoutId: selectedLayoutId }}
            />
          </View>
        </CardSurface>
        <ScreenScrollView contentContainerStyle={styles.list}>
          <View role="radiogroup" aria-label={text.layout}>
            <RowGroup>
              {LAYOUT_IDS.map(layoutId => (
                <LayoutOption
                  key={layoutId}
                  layoutId={layoutId}
                  isSelected={layoutId === selectedLayoutId}
                  onPress={() => saveLayoutId(layoutId)}
                />
              ))}
            </RowGroup>
          </View>
        </ScreenScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row', paddingLeft: PAGE_MARGIN },
  portraitPreview: { alignSelf: 'center', marginTop: SPACING.xs, marginBottom: SPACING.sm },
  landscapePreview: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  previewClip: { borderRadius: RADIUS.card, overflow: 'hidden' },
  list: { paddingTop: SPACING.xs },
});
