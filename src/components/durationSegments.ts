import { TEST_DURATIONS_SEC, type TestDurationSec } from '../domain/settings/settings';
import { strings } from '../localization/strings';
import type { Segment } from './SegmentedControl';

export const DURATION_SEGMENTS: readonly Segment<TestDurationSec>[] = TEST_DURATIONS_SEC.map(
  durationSec => ({ value: durationSec, label: strings.speedTest.formatSeconds(durationSec) }),
);
