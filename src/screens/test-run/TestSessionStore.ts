import { useSyncExternalStore } from 'react';

import { applyInput, updateClock, type TestSession } from '../../domain/typing-test/testSession';

/** Holds the session outside React, so that a keystroke renders only the parts that it changes. */
export class TestSessionStore {
  private session: TestSession;
  private readonly listeners = new Set<() => void>();

  constructor(session: TestSession) {
    this.session = session;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSession(): TestSession {
    return this.session;
  }

  setSession(session: TestSession): void {
    this.session = session;
    this.listeners.forEach(listener => listener());
  }

  changeText(fieldText: string): void {
    this.setSession(applyInput(this.session, fieldText, performance.now()));
  }

  updateClock(): void {
    this.setSession(updateClock(this.session, performance.now()));
  }
}

/** Re-renders when the selected value changes. `select` must not create an object. */
export function useSessionValue<Value>(
  store: TestSessionStore,
  select: (session: TestSession) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getSession()));
}
