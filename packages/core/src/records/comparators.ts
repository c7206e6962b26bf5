import type { Material, StudySession } from "./types";

/** Compares by code unit, which is chronological order for local dates and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Oldest first. Unlike an order by name, it is the same in every language. */
export function compareMaterials(left: Material, right: Material): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** Newest first, by the day studied and then by the time of saving. */
export function compareSessionsByRecency(left: StudySession, right: StudySession): number {
  return (
    compareStrings(right.studyDate, left.studyDate) ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(right.id, left.id)
  );
}
