import { MS_PER_MINUTE } from "@fukuro/core/dates";
import { formatElapsedTime } from "@fukuro/core/timer";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";

interface ElapsedTimeProps extends Pick<ComponentProps<typeof Text>, "variant" | "color"> {
  elapsedMs: number;
}

export function ElapsedTime({ elapsedMs, ...textProps }: ElapsedTimeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  // A screen reader would speak "12:08" as a time of day, and again every second.
  const duration = formatDuration(Math.floor(elapsedMs / MS_PER_MINUTE));

  return (
    <Text role="timer" aria-label={t("timer.elapsedLabel", { duration })} isTabular {...textProps}>
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}
