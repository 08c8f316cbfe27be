import * as v from 'valibot';

import { idSchema, timestampSchema } from '../commonSchemas';
import { TEST_DURATIONS_SEC } from '../settings/settings';

const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const countSchema = v.pipe(nonNegativeSchema, v.integer());

/** Parsing drops unknown fields, so typed text cannot reach storage through a result. */
export const testResultSchema = v.object({
  id: idSchema,
  completedAt: timestampSchema,
  /** The chosen duration. */
  durationSec: v.picklist(TEST_DURATIONS_SEC),
  /** The time used, which is below `durationSec` when the passage was finished. */
  elapsedSec: nonNegativeSchema,
  wpm: nonNegativeSchema,
  accuracy: v.pipe(nonNegativeSchema, v.maxValue(100)),
  correctChars: countSchema,
  typedChars: countSchema,
  passageId: idSchema,
  feedback: v.string(),
});

export type TestResult = v.InferOutput<typeof testResultSchema>;
