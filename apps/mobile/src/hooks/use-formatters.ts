import { createContext } from "react";

import type { Formatters } from "~/lib/formatters";

import { useRequiredContext } from "./use-required-context";

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "LocaleProvider");
}
