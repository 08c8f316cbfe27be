import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { KEYBOARD_HEIGHTS } from '../../domain/settings/settings';
import { useSetting } from '../../hooks/useSetting';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { KeyboardPreview } from './KeyboardPreview';
import { SettingSwitch } from './SettingSwitch';
import { useEditableSetting } from './useEditableSetting';

const text = strings.settings;

const HEIGHT_SEGMENTS = KEYBOARD_HEIGHTS.map(value => ({ value, label: text.heights[value] }));

/** The preferences that change the keyboard's shape, under a preview of the result. */
export function KeyboardSettings(): ReactElement {
  const navigation = useNavigation();
  const layoutId = useSetting('layoutId');
  const [keyboardHeight, saveKeyboardHeight] = useEditableSetting('keyboardHeight');
  return (
    <RowGroup>
      <KeyboardPreview />
      <View>
        <Row icon="resize" accent="violet" title={text.height} />
        <View style={styles.heightControl}>
          <SegmentedControl
            label={text.height}
            segments={HEIGHT_SEGMENTS}
            value={keyboardHeight}
            onChange={saveKeyboardHeight}
          />
        </View>
      </View>
      <SettingSwitch
        name="numberRowEnabled"
        icon="calculator"
        accent="green"
        title={text.numberRow}
      />
      <ButtonRow
        icon="keypad"
        accent="teal"
        title={text.layout}
        value={text.layouts[layoutId].title}
        onPress={() => navigation.navigate('KeyboardLayout')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heightControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
