import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedKeyboard } from '../../components/keyboard/ThemedKeyboard';
import { CARD_SHADOW, RADIUS } from '../../styles/tokens';
import { useDraftValue } from './DraftProvider';

interface LivePreviewProps {
  width: number;
  maxHeight: number;
}

export function LivePreview({ width, maxHeight }: LivePreviewProps): ReactElement {
  const themeStyle = useDraftValue('style');
  return (
    <View style={styles.frame}>
      <ThemedKeyboard
        themeStyle={themeStyle}
        width={width}
        maxHeight={maxHeight}
        style={styles.keyboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.button, boxShadow: CARD_SHADOW },
  keyboard: { borderRadius: RADIUS.button, overflow: 'hidden' },
});
