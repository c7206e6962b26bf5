import type { SaveSessionResult } from "../actions";
import type { LocalDate } from "../dates";
import type { StoreState } from "./state";

/** The first session, a new title and the daily goal are celebrated, the goal once a day. */
export function selectShouldCelebrate(
  { deviceState }: StoreState,
  result: SaveSessionResult,
  today: LocalDate,
): boolean {
  return (
    result.isFirstSession ||
    deviceState.uncelebratedTitleIds.length > 0 ||
    (result.hasCrossedDailyGoal && deviceState.goalCelebratedOn !== today)
  );
}
