import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputInstance, ViewInstance } from 'react-native';

import type { ColorField } from '../../domain/theme/themeDraft';
import { useScrollControl } from './ControlsScrollView';
import { useDraftEditor } from './DraftProvider';

/** A request to focus an invalid field. Each blocked Save creates a new object. */
export interface FocusRequest {
  field: 'name' | ColorField;
}

interface TextField {
  /** For the view that contains the input and its error. It stays visible while focused. */
  containerRef: RefObject<ViewInstance | null>;
  inputProps: {
    ref: RefObject<TextInputInstance | null>;
    onFocus(): void;
    onBlur(): void;
  };
  /** True while incomplete text is expected: the field is focused, and Save has not rejected it. */
  isTyping: boolean;
}

/** Focus handling for the name and hex fields. The edits of one focus are one undo step. */
export function useTextField(
  field: FocusRequest['field'],
  focusRequest: FocusRequest | undefined,
): TextField {
  const { endStep } = useDraftEditor();
  const { holdViewVisible, releaseView } = useScrollControl();
  const containerRef = useRef<ViewInstance>(null);
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isRejected = focusRequest?.field === field;

  useEffect(() => {
    if (focusRequest?.field === field) {
      inputRef.current?.focus();
    }
  }, [focusRequest, field]);

  // A new focusRequest also reveals a field that is focused but scrolled out of view.
  useEffect(() => {
    if (isFocused) {
      const container = containerRef.current;
      holdViewVisible(container);
      return () => releaseView(container);
    }
  }, [isFocused, focusRequest, holdViewVisible, releaseView]);

  return {
    containerRef,
    inputProps: {
      ref: inputRef,
      onFocus: () => setIsFocused(true),
      onBlur: () => {
        setIsFocused(false);
        endStep();
      },
    },
    isTyping: isFocused && !isRejected,
  };
}
