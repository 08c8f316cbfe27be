import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type TextInputInstance,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, screenStyles } from '../../components/Screen';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { PassageCard, type PassageNotice } from './PassageCard';
import { RunHeader } from './RunHeader';
import { useSessionValue } from './TestSessionStore';
import { TypingField } from './TypingField';
import { useIsKeyboardDismissed } from './useIsKeyboardDismissed';
import { useTestExit } from './useTestExit';
import { useTestSession } from './useTestSession';

const { run } = strings.speedTest;

/** Below this height, the full header would leave fewer than four lines of the passage. */
const MIN_FULL_HEADER_HEIGHT = 330;

const PASTE_NOTICE: PassageNotice = { icon: 'clipboard-outline', text: run.pasteRejected };
const UNFOCUSED_NOTICE: PassageNotice = { icon: 'hand-left-outline', text: run.unfocused };

export function TestRunScreen({ route, navigation }: RootScreenProps<'TestRun'>): ReactElement {
  const { store, passageId, restart } = useTestSession(route.params.durationSec);
  useTestExit(store, navigation);

  const frame = useSafeAreaFrame();
  const [screenHeight, setScreenHeight] = useState(frame.height);
  const isCompact = screenHeight < MIN_FULL_HEADER_HEIGHT;
  // The compact layout means that the keyboard covers the home bar.
  const { bottom } = useSafeAreaInsets();
  const marginBottom = SPACING.sm + (isCompact ? 0 : bottom);
  const [passageArea, setPassageArea] = useState({
    width: Math.min(frame.width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN,
    height: frame.height,
  });

  const fieldRef = useRef<TextInputInstance>(null);
  const [isFieldFocused, setIsFieldFocused] = useState(true);
  const isKeyboardDismissed = useIsKeyboardDismissed();
  const showKeyboard = (): void => {
    // Android's back button hides the keyboard but keeps the focus, and then focus() does nothing.
    if (!Keyboard.isVisible()) {
      fieldRef.current?.blur();
    }
    fieldRef.current?.focus();
  };
  const restartTest = (): void => {
    restart();
    showKeyboard();
  };

  const wasPasteRejected = useSessionValue(store, session => session.wasPasteRejected);
  const pasteNotice = wasPasteRejected ? PASTE_NOTICE : undefined;
  useEffect(() => {
    if (wasPasteRejected) {
      AccessibilityInfo.announceForAccessibility(run.pasteRejected);
    }
  }, [wasPasteRejected]);

  return (
    <Screen>
      <View
        style={[screenStyles.column, styles.fill]}
        onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      >
        <RunHeader
          store={store}
          isCompact={isCompact}
          onClose={() => navigation.goBack()}
          onRestart={restartTest}
        />
        <View
          style={[styles.fill, { marginBottom }]}
          onLayout={event => setPassageArea(event.nativeEvent.layout)}
        >
          <TypingField ref={fieldRef} store={store} onFocusChange={setIsFieldFocused} />
          <PassageCard
            key={passageId}
            store={store}
            width={passageArea.width}
            maxHeight={passageArea.height}
            notice={isFieldFocused && !isKeyboardDismissed ? pasteNotice : UNFOCUSED_NOTICE}
            onPress={showKeyboard}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
