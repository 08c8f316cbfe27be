import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILY } from '../../styles/typography';

const SAMPLE_TEXT = '0'.repeat(50);

interface CharWidthProbeProps {
  fontSize: number;
  onMeasure(charWidth: number): void;
}

/** Measures invisible text. Android rounds glyph advances, so they differ from the font's own. */
export const CharWidthProbe = memo(function CharWidthProbeContent({
  fontSize,
  onMeasure,
}: CharWidthProbeProps): ReactElement {
  return (
    <View aria-hidden style={styles.clip}>
      <View style={[styles.row, { width: SAMPLE_TEXT.length * fontSize }]}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { fontSize }]}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) {
              onMeasure(layout.width / SAMPLE_TEXT.length);
            }
          }}
        >
          {SAMPLE_TEXT}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { height: 0, overflow: 'hidden' },
  row: { position: 'absolute', flexDirection: 'row' },
  text: { fontFamily: FONT_FAMILY.mono },
});
