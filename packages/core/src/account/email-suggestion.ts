import { selectStudyTotals } from "../sessions";
import type { StoreState } from "../store";

const MIN_RECORDED_DAY_COUNT = 7;

export function selectShouldSuggestEmail({ account, deviceState, tables }: StoreState): boolean {
  return (
    account.email === null &&
    !deviceState.hasDismissedEmailSuggestion &&
    selectStudyTotals(tables).recordedDayCount >= MIN_RECORDED_DAY_COUNT
  );
}
