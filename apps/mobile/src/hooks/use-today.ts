import type { LocalDate } from "@fukuro/core/dates";
import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the date in the account's time zone. It changes at midnight. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, "TodayProvider");
}
