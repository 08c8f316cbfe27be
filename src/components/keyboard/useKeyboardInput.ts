import { useCallback, useRef, useState } from 'react';

import timing from '../../../keyboards/timing.json';
import type { EmojiCategoryId, Layer, ShiftState } from '../../domain/keyboard/key';
import type { Key } from '../../domain/keyboard/keyGeometry';
import { getKeyLabel } from '../../domain/keyboard/keyLabel';

export interface KeyboardCallbacks {
  onInsert?(text: string): void;
  onDelete?(): void;
}

interface KeyboardInput {
  layer: Layer;
  shiftState: ShiftState;
  categoryId: EmojiCategoryId;
  pressKey(key: Key): void;
}

/** Plain taps, shift and layers. The gesture rules exist only in the native cores. */
export function useKeyboardInput({ onInsert, onDelete }: KeyboardCallbacks): KeyboardInput {
  const [layer, setLayer] = useState<Layer>('letters');
  const [shiftState, setShiftState] = useState<ShiftState>('off');
  const [categoryId, setCategoryId] = useState<EmojiCategoryId>('smileys');
  /** Time of the previous press if it was on shift. */
  const shiftPressTimeRef = useRef(-Infinity);

  const pressKey = useCallback(
    (key: Key) => {
      const time = performance.now();
      const isDoubleTap = time - shiftPressTimeRef.current <= timing.doubleTapTimeoutMs;
      shiftPressTimeRef.current = key.kind === 'shift' ? time : -Infinity;
      switch (key.kind) {
        case 'character':
          onInsert?.(getKeyLabel(key, shiftState).text);
          return setShiftState(shiftState === 'locked' ? 'locked' : 'off');
        case 'space':
          onInsert?.(' ');
          return setLayer('letters');
        case 'return':
          return onInsert?.('\n');
        case 'delete':
          return onDelete?.();
        case 'shift':
          return setShiftState(getNextShiftState(shiftState, isDoubleTap));
        case 'layer':
          setShiftState('off');
          return setLayer(key.id as Layer);
        case 'emojiCategory':
          return setCategoryId(key.id as EmojiCategoryId);
      }
    },
    [onInsert, onDelete, shiftState],
  );

  return { layer, shiftState, categoryId, pressKey };
}

function getNextShiftState(shiftState: ShiftState, isDoubleTap: boolean): ShiftState {
  if (shiftState === 'off') {
    return 'on';
  }
  return shiftState === 'on' && isDoubleTap ? 'locked' : 'off';
}
