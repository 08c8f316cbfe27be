import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ButtonRow, Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CardSurface, Divider } from '../../components/surfaces';
import { KEYBOARD_HEIGHTS } from '../../domain/settings/settings';
import { useSetting } from '../../hooks/useSetting';
import { strings } from '../../localization/strings';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../styles/tokens';
import { KeyboardPreview } from './KeyboardPreview';
import { SettingSwitch } from './SettingSwitch';
import { useEditableSetting } from './useEditableSetting';

const text = strings.settings;

const HEIGHT_SEGMENTS = KEYBOARD_HEIGHTS.map(value => ({ value, label: text.heights[value] }));

/** The preferences that change the keyboard's shape, with a preview of the result. */
export function KeyboardSettings(): ReactElement {
  const navigation = useNavigation();
  const layoutId = useSetting('layoutId');
  const [keyboardHeight, saveKeyboardHeight] = useEditableSetting('keyboardHeight');
  const isWide = useSafeAreaFrame().width >= MAX_CONTENT_WIDTH;
  return (
    <CardSurface>
      <View style={[styles.clip, isWide && styles.twoColumns]}>
        <KeyboardPreview />
        <View style={isWide && styles.fill}>
          <Row icon="resize" accent="violet" title={text.height} />
          <View style={styles.heightControl}>
            <SegmentedControl
              label={text.height}
              segments={HEIGHT_SEGMENTS}
              value={keyboardHeight}
              onChange={saveKeyboardHeight}
            />
          </View>
          <Divider />
          <SettingSwitch
            name="numberRowEnabled"
            icon="calculator"
            accent="green"
            title={text.numberRow}
          />
          <Divider />
          <ButtonRow
            icon="keypad"
            accent="teal"
            title={text.layout}
            value={text.layouts[layoutId].title}
            onPress={() => navigation.navigate('KeyboardLayout')}
          />
        </View>
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
  twoColumns: { flexDirection: 'row' },
  fill: { flex: 1 },
  heightControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
