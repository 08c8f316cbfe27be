import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { strings } from '../../localization/strings';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';

interface TypingFieldProps {
  ref: Ref<TextInputInstance>;
  store: TestSessionStore;
  onFocusChange(isFocused: boolean): void;
}

/** The field that receives the keyboard's input. The passage card covers it. */
export function TypingField({ ref, store, onFocusChange }: TypingFieldProps): ReactElement {
  const text = useSessionValue(store, session => session.fieldText);
  const [isCaretMoved, setIsCaretMoved] = useState(false);
  return (
    <AppTextInput
      ref={ref}
      testID="typing-input"
      aria-label={strings.speedTest.run.field}
      value={text}
      onChangeText={fieldText => store.changeText(fieldText)}
      // Setting the selection can end a keyboard's composition, so it is set only to undo a move.
      selection={isCaretMoved ? { start: text.length, end: text.length } : undefined}
      onSelectionChange={event =>
        setIsCaretMoved(event.nativeEvent.selection.start < store.getSession().fieldText.length)
      }
      submitBehavior="submit"
      onSubmitEditing={() => store.changeText(`${store.getSession().fieldText} `)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      autoFocus
      autoCapitalize="sentences"
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      smartInsertDelete={false}
      contextMenuHidden
      caretHidden
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    top: 0,
    left: RADIUS.card,
    right: RADIUS.card,
    height: MIN_TARGET_SIZE,
  },
});
