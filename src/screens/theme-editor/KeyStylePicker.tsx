import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeySample } from '../../components/keyboard/KeySample';
import { KEY_STYLES, type ThemeStyle } from '../../domain/theme/theme';
import { setStyleValues } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { RADIUS, SPACING } from '../../styles/tokens';
import { useDraftEditor, useDraftValue } from './DraftProvider';
import { LabelledOption } from './LabelledOption';
import { RING_OUTSET, SelectionRing } from './SelectionRing';

const SAMPLE_HEIGHT = 64;

const KeyStyleOptions = memo(function KeyStyleOptionList({
  themeStyle,
}: {
  themeStyle: ThemeStyle;
}): ReactElement {
  const { change } = useDraftEditor();
  const [rowWidth, setRowWidth] = useState(0);
  const sampleWidth = rowWidth / KEY_STYLES.length - 2 * RING_OUTSET;
  return (
    <View
      role="radiogroup"
      aria-label={strings.editor.keyStyle}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.row}
    >
      {KEY_STYLES.map(keyStyle => (
        <LabelledOption
          key={keyStyle}
          label={strings.common.keyStyles[keyStyle]}
          isSelected={keyStyle === themeStyle.keyStyle}
          onPress={() => change(draft => setStyleValues(draft, { keyStyle }))}
        >
          <SelectionRing isSelected={keyStyle === themeStyle.keyStyle} radius={RADIUS.button}>
            <View style={styles.sample}>
              {sampleWidth > 0 && (
                <KeySample
                  themeStyle={{ ...themeStyle, keyStyle }}
                  width={sampleWidth}
                  height={SAMPLE_HEIGHT}
                />
              )}
            </View>
          </SelectionRing>
        </LabelledOption>
      ))}
    </View>
  );
});

export function KeyStylePicker(): ReactElement {
  // The samples also follow the sliders, but must not delay the main preview.
  const themeStyle = useDeferredValue(useDraftValue('style'));
  return <KeyStyleOptions themeStyle={themeStyle} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -RING_OUTSET, marginBottom: SPACING.md },
  sample: { height: SAMPLE_HEIGHT, borderRadius: RADIUS.button, overflow: 'hidden' },
});
