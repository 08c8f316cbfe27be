import { useCallback, useEffect, useState } from 'react';

import { useThemeStore } from '../../context/store';
import { PASSAGES } from '../../data/passages';
import type { TestDurationSec } from '../../domain/settings/settings';
import { pickPassage } from '../../domain/typing-test/passage';
import {
  applyInput,
  createSession,
  updateClock,
  type TestSession,
} from '../../domain/typing-test/testSession';

/** Outlives the screen, because a cancelled test leaves no result that names its passage. */
let lastShownPassageId: string | undefined;

interface TestSessionControls {
  session: TestSession;
  changeText(fieldText: string): void;
  typeSpace(): void;
  restart(): void;
}

export function useTestSession(durationSec: TestDurationSec): TestSessionControls {
  const themeStore = useThemeStore();
  const createNextSession = useCallback(() => {
    const previousPassageId =
      lastShownPassageId ?? themeStore.getSnapshot().results?.[0]?.passageId;
    return createSession(pickPassage(PASSAGES, previousPassageId), durationSec);
  }, [durationSec, themeStore]);
  const [session, setSession] = useState(createNextSession);
  const { passage, startedAtMs, isFinished } = session;

  useEffect(() => {
    lastShownPassageId = passage.id;
  }, [passage]);

  useEffect(() => {
    if (startedAtMs === undefined || isFinished) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    // Each tick aims at the next whole second of the test, so a late timer adds no drift.
    const scheduleTick = (): void => {
      const delayMs = Math.ceil(1000 - ((performance.now() - startedAtMs) % 1000));
      timer = setTimeout(() => {
        const nowMs = performance.now();
        setSession(current => updateClock(current, nowMs));
        scheduleTick();
      }, delayMs);
    };
    scheduleTick();
    return () => clearTimeout(timer);
  }, [startedAtMs, isFinished]);

  const changeText = useCallback((fieldText: string) => {
    const nowMs = performance.now();
    setSession(current => applyInput(current, fieldText, nowMs));
  }, []);
  const typeSpace = useCallback(() => {
    const nowMs = performance.now();
    setSession(current => applyInput(current, `${current.fieldText} `, nowMs));
  }, []);
  const restart = useCallback(() => setSession(createNextSession()), [createNextSession]);

  return { session, changeText, typeSpace, restart };
}
