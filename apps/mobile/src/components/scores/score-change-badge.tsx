import type { ReactElement } from "react";

import { Badge } from "~/components/ui/badge";
import { useFormatters } from "~/hooks/use-formatters";

/** A negative `change` has a neutral tone: `danger` is reserved for errors. */
export function ScoreChangeBadge({ change }: { change: number | null }): ReactElement | null {
  const { formatSignedNumber } = useFormatters();
  if (change === null) return null;

  return (
    <Badge label={formatSignedNumber(change)} tone={change > 0 ? "success" : "foregroundMuted"} />
  );
}
