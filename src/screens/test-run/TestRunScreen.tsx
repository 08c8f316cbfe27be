import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type TextInputInstance,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Screen, screenStyles } from '../../components/Screen';
import { getBestPath } from '../../domain/typing-test/alignment';
import { calculateAccuracy } from '../../domain/typing-test/metrics';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from '../../styles/tokens';
import { PassageCard, type PassageNotice } from './PassageCard';
import { RunHeader } from './RunHeader';
import { TypingField } from './TypingField';
import { useTestExit } from './useTestExit';
import { useTestSession } from './useTestSession';

const { run } = strings.speedTest;

/** Below this height, the full header would leave fewer than four lines of the passage. */
const MIN_FULL_HEADER_HEIGHT = 330;

const PASTE_NOTICE: PassageNotice = { icon: 'clipboard-outline', text: run.pasteRejected };
const UNFOCUSED_NOTICE: PassageNotice = { icon: 'hand-left-outline', text: run.unfocused };

export function TestRunScreen({ route, navigation }: RootScreenProps<'TestRun'>): ReactElement {
  const { session, changeText, typeSpace, restart } = useTestSession(route.params.durationSec);
  useTestExit(session, navigation);

  const frame = useSafeAreaFrame();
  const [screenHeight, setScreenHeight] = useState(frame.height);
  const [passageArea, setPassageArea] = useState({
    width: Math.min(frame.width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN,
    height: frame.height,
  });

  const fieldRef = useRef<TextInputInstance>(null);
  const [isFieldFocused, setIsFieldFocused] = useState(true);
  const showKeyboard = useCallback(() => {
    // Android's back button hides the keyboard but keeps the focus, and then focus() does nothing.
    if (!Keyboard.isVisible()) {
      fieldRef.current?.blur();
    }
    fieldRef.current?.focus();
  }, []);
  const restartTest = useCallback(() => {
    restart();
    showKeyboard();
  }, [restart, showKeyboard]);
  const closeTest = useCallback(() => navigation.goBack(), [navigation]);

  useEffect(() => {
    if (session.wasPasteRejected) {
      AccessibilityInfo.announceForAccessibility(run.pasteRejected);
    }
  }, [session.wasPasteRejected]);

  const { correctChars, typedChars } = getBestPath(session.alignment);
  const pasteNotice = session.wasPasteRejected ? PASTE_NOTICE : undefined;
  return (
    <Screen>
      <View
        style={[screenStyles.column, styles.fill]}
        onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      >
        <RunHeader
          durationSec={session.durationSec}
          remainingSec={Math.ceil(session.durationSec - session.elapsedSec)}
          wpm={session.liveWpm}
          accuracy={
            typedChars === 0 ? undefined : Math.floor(calculateAccuracy(correctChars, typedChars))
          }
          isCompact={screenHeight < MIN_FULL_HEADER_HEIGHT}
          onClose={closeTest}
          onRestart={restartTest}
        />
        <View
          style={styles.passageArea}
          onLayout={event => setPassageArea(event.nativeEvent.layout)}
        >
          <TypingField
            ref={fieldRef}
            text={session.fieldText}
            onChangeText={changeText}
            onReturn={typeSpace}
            onFocusChange={setIsFieldFocused}
          />
          <PassageCard
            key={session.passage.id}
            alignment={session.alignment}
            width={passageArea.width}
            maxHeight={passageArea.height}
            notice={isFieldFocused ? pasteNotice : UNFOCUSED_NOTICE}
            onPress={showKeyboard}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passageArea: { flex: 1, marginBottom: SPACING.sm },
});
