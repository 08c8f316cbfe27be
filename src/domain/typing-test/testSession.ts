import type { TestDurationSec } from '../settings/settings';
import { createAlignment, getBestPath, updateAlignment, type Alignment } from './alignment';
import { getFeedback } from './feedback';
import { isPaste } from './fieldText';
import { calculateAccuracy, calculateConsistency, calculateWpm } from './metrics';
import { getPaceSamples, recordPace, type PaceLog, type PaceSample } from './pace';
import type { Passage } from './passage';
import type { TestResult } from './testResult';

/** Before this, a few characters extrapolate to a misleading WPM. */
const LIVE_WPM_START_SEC = 3;

/** A test in progress. It holds typed text, so it must stay in memory. */
export interface TestSession {
  passage: Passage;
  durationSec: TestDurationSec;
  fieldText: string;
  alignment: Alignment;
  paceLog: PaceLog;
  /** The monotonic time of the first character. */
  startedAtMs: number | undefined;
  /** As of the last clock update; final once `isFinished` is true. */
  elapsedSec: number;
  /** As of the last clock update, so that the figure does not flicker with each key. */
  liveWpm: number | undefined;
  isFinished: boolean;
  /** True if the last edit was rejected as a paste. */
  wasPasteRejected: boolean;
}

/** What the result view shows. It holds no typed text. */
export interface TestReport {
  result: TestResult;
  paceSamples: PaceSample[];
  consistency: number;
}

export function createSession(passage: Passage, durationSec: TestDurationSec): TestSession {
  return {
    passage,
    durationSec,
    fieldText: '',
    alignment: createAlignment(passage.text),
    paceLog: [],
    startedAtMs: undefined,
    elapsedSec: 0,
    liveWpm: undefined,
    isFinished: false,
    wasPasteRejected: false,
  };
}

function getElapsedSec({ startedAtMs, durationSec }: TestSession, nowMs: number): number {
  return Math.min(durationSec, Math.round(nowMs - (startedAtMs ?? nowMs)) / 1000);
}

export function updateClock(session: TestSession, nowMs: number): TestSession {
  if (session.isFinished) {
    return session;
  }
  const elapsedSec = getElapsedSec(session, nowMs);
  const { correctChars } = getBestPath(session.alignment);
  return {
    ...session,
    elapsedSec,
    liveWpm: elapsedSec >= LIVE_WPM_START_SEC ? calculateWpm(correctChars, elapsedSec) : undefined,
    isFinished: elapsedSec === session.durationSec,
  };
}

/** Scores the field's new text, unless it is a paste or arrives after the deadline. */
export function applyInput(session: TestSession, fieldText: string, nowMs: number): TestSession {
  const elapsedSec = getElapsedSec(session, nowMs);
  if (session.isFinished || elapsedSec === session.durationSec) {
    return updateClock(session, nowMs);
  }
  if (isPaste(session.fieldText, fieldText)) {
    return { ...session, wasPasteRejected: true };
  }
  const alignment = updateAlignment(session.alignment, fieldText);
  const { correctChars, typedChars, passageIndex } = getBestPath(alignment);
  const editedSession = {
    ...session,
    fieldText,
    alignment,
    paceLog: recordPace(session.paceLog, elapsedSec, correctChars),
    startedAtMs: session.startedAtMs ?? (typedChars > 0 ? nowMs : undefined),
    wasPasteRejected: false,
  };
  return passageIndex === session.passage.text.length
    ? { ...editedSession, elapsedSec, isFinished: true }
    : editedSession;
}

/** Returns the report of a finished session, or undefined if it ended with nothing typed. */
export function createReport(
  { alignment, durationSec, elapsedSec, paceLog, passage }: TestSession,
  { id, completedAt }: Pick<TestResult, 'id' | 'completedAt'>,
): TestReport | undefined {
  const { correctChars, typedChars } = getBestPath(alignment);
  if (typedChars === 0) {
    return undefined;
  }
  const wpm = calculateWpm(correctChars, elapsedSec);
  const accuracy = calculateAccuracy(correctChars, typedChars);
  const paceSamples = getPaceSamples(paceLog, elapsedSec);
  return {
    result: {
      id,
      completedAt,
      durationSec,
      elapsedSec,
      wpm,
      accuracy,
      correctChars,
      typedChars,
      passageId: passage.id,
      feedback: getFeedback(wpm, accuracy),
    },
    paceSamples,
    consistency: calculateConsistency(paceSamples.map(sample => sample.wpm)),
  };
}
