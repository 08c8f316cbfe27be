import type { TestResult } from '../typing-test/testResult';

const MAX_UNSAMPLED_POINT_COUNT = 60;
const BUCKET_COUNT = 50;

export const AXIS_INTERVAL_COUNT = 3;
const AXIS_UNIT_WPM = 5;

export interface ResultPoint {
  /** The result's index in chronological order. */
  x: number;
  wpm: number;
  result: TestResult;
}

function findMedianPoint(points: ResultPoint[]): ResultPoint {
  points.sort((first, second) => first.wpm - second.wpm);
  return points[Math.floor(points.length / 2)] as ResultPoint;
}

/**
 * Returns points, oldest first, for `results`, which is newest first. A long history is reduced to
 * its first, last, slowest and fastest results, and the median result of each of equal buckets.
 */
export function selectResultPoints(results: readonly TestResult[]): ResultPoint[] {
  const points = [...results].reverse().map((result, x) => ({ x, wpm: result.wpm, result }));
  if (points.length <= MAX_UNSAMPLED_POINT_COUNT) {
    return points;
  }
  const getBucketStart = (index: number): number =>
    Math.floor((index * points.length) / BUCKET_COUNT);
  const selectedPoints = new Set([
    ...points.slice(0, 1),
    ...points.slice(-1),
    points.reduce((slowest, point) => (point.wpm < slowest.wpm ? point : slowest)),
    points.reduce((fastest, point) => (point.wpm > fastest.wpm ? point : fastest)),
    ...Array.from({ length: BUCKET_COUNT }, (_, index) =>
      findMedianPoint(points.slice(getBucketStart(index), getBucketStart(index + 1))),
    ),
  ]);
  return [...selectedPoints].sort((first, second) => first.x - second.x);
}

/** Returns round grid values whose AXIS_INTERVAL_COUNT intervals contain all of `wpms`. */
export function createWpmAxis(wpms: readonly number[]): { minWpm: number; stepWpm: number } {
  const lowUnit = Math.floor(Math.min(...wpms) / AXIS_UNIT_WPM);
  const highUnit = Math.ceil(Math.max(...wpms) / AXIS_UNIT_WPM);
  const stepUnits = Math.max(1, Math.ceil((highUnit - lowUnit) / AXIS_INTERVAL_COUNT));
  const spareUnits = stepUnits * AXIS_INTERVAL_COUNT - (highUnit - lowUnit);
  const minUnit = Math.max(0, lowUnit - Math.ceil(spareUnits / 2));
  return { minWpm: minUnit * AXIS_UNIT_WPM, stepWpm: stepUnits * AXIS_UNIT_WPM };
}

/** `fraction` is 0 at the first of `points` and 1 at the last. */
export function findNearestPointIndex(points: readonly { x: number }[], fraction: number): number {
  const xValues = points.map(point => point.x);
  const minX = Math.min(...xValues);
  const targetX = minX + fraction * (Math.max(...xValues) - minX);
  const distances = xValues.map(x => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}
