import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { CardSurface } from '../../components/surfaces';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';
import { MAX_FONT_SCALE } from '../../styles/typography';

const LINE_HEIGHT = 26;

interface TestFieldProps {
  text: string;
  onClear(): void;
}

/** Shows what the preview keyboard types. It is not a TextInput, so the system keyboard stays closed. */
export function TestField({ text, onClear }: TestFieldProps): ReactElement {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const minHeight = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <CardSurface style={styles.card}>
      <View style={styles.body}>
        <AppText variant="caption" color="secondaryText">
          {strings.themeDetail.tryIt}
        </AppText>
        <ScrollView
          ref={scrollViewRef}
          style={[styles.scrollView, { minHeight, flexBasis: minHeight }]}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
          <AppText testID="test-field" aria-live="polite" style={styles.text}>
            {text}
            <View style={[styles.caret, { backgroundColor: colors.link }]} />
            {text === '' && (
              <AppText color="secondaryText" style={styles.text}>
                {strings.themeDetail.tryItPlaceholder}
              </AppText>
            )}
          </AppText>
        </ScrollView>
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={strings.themeDetail.clearText}
          onPress={onClear}
        />
      )}
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row' },
  body: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: 10 },
  scrollView: { flexGrow: 1 },
  text: { fontSize: 19, lineHeight: LINE_HEIGHT },
  caret: { width: 2, height: 20, borderRadius: 1, transform: [{ translateY: 3 }] },
});
