import { useEffect, useState } from 'react';

import { useThemeStore } from '../../context/store';
import { PASSAGES } from '../../data/passages';
import type { TestDurationSec } from '../../domain/settings/settings';
import { pickPassage } from '../../domain/typing-test/passage';
import { createSession, type TestSession } from '../../domain/typing-test/testSession';
import { TestSessionStore, useSessionValue } from './TestSessionStore';

/** Outlives the screen, because a cancelled test leaves no result that names its passage. */
let lastShownPassageId: string | undefined;

/** Updates the clock at each whole second of the test, so a late timer adds no drift. */
function useClockTicks(store: TestSessionStore): void {
  const startedAtMs = useSessionValue(store, session =>
    session.isFinished ? undefined : session.startedAtMs,
  );
  useEffect(() => {
    if (startedAtMs === undefined) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = (): void => {
      const delayMs = Math.ceil(1000 - ((performance.now() - startedAtMs) % 1000));
      timer = setTimeout(() => {
        scheduleTick();
        store.updateClock();
      }, delayMs);
    };
    scheduleTick();
    return () => clearTimeout(timer);
  }, [startedAtMs, store]);
}

export function useTestSession(durationSec: TestDurationSec): {
  store: TestSessionStore;
  passageId: string;
  restart(): void;
} {
  const themeStore = useThemeStore();
  const createNextSession = (): TestSession => {
    const previousPassageId =
      lastShownPassageId ?? themeStore.getSnapshot().results?.[0]?.passageId;
    return createSession(pickPassage(PASSAGES, previousPassageId), durationSec);
  };
  const [store] = useState(() => new TestSessionStore(createNextSession()));
  useClockTicks(store);

  const passageId = useSessionValue(store, session => session.passage.id);
  useEffect(() => {
    lastShownPassageId = passageId;
  }, [passageId]);

  return { store, passageId, restart: () => store.setSession(createNextSession()) };
}
