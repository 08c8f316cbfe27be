import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeySample } from '../../components/keyboard/KeySample';
import { KEY_STYLES } from '../../domain/theme/theme';
import { setStyleValues } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { RADIUS, SPACING } from '../../styles/tokens';
import { useCommittedStyle, useDraftEditor } from './DraftProvider';
import { LabelledOption } from './LabelledOption';
import { RING_OUTSET, SelectionRing } from './SelectionRing';

const SAMPLE_HEIGHT = 64;

export function KeyStylePicker(): ReactElement {
  const { change } = useDraftEditor();
  const themeStyle = useCommittedStyle();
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -RING_OUTSET, marginBottom: SPACING.md },
  sample: { height: SAMPLE_HEIGHT, borderRadius: RADIUS.button, overflow: 'hidden' },
});
