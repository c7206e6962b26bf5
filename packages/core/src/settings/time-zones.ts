import { getLocalDate, getLocalTime, isSupportedTimeZone, MS_PER_DAY } from "../dates";

const SAMPLED_DAY_COUNT = 366;

/**
 * True if both zones show the same date and time for a year from `epochMs`, so that a switch would
 * change nothing. Names cannot decide it: Asia/Calcutta and Asia/Kolkata are one zone.
 */
export function areTimeZonesEquivalent(first: string, second: string, epochMs: number): boolean {
  if (first === second) return true;
  if (!isSupportedTimeZone(first) || !isSupportedTimeZone(second)) return false;

  const samples = Array.from(
    { length: SAMPLED_DAY_COUNT },
    (_, index) => epochMs + index * MS_PER_DAY,
  );
  return samples.every(
    (sampleMs) =>
      getLocalTime(sampleMs, first) === getLocalTime(sampleMs, second) &&
      getLocalDate(sampleMs, first) === getLocalDate(sampleMs, second),
  );
}
