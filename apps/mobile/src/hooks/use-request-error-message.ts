import { toRequestError } from "@fukuro/core/api";
import { SECONDS_PER_MINUTE } from "@fukuro/core/dates";
import { useTranslation } from "react-i18next";

import { useFormatters } from "./use-formatters";

/** Translates the failure of an account operation into what the user can do next. */
export function useRequestErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (!error) return undefined;

  const { code, retryAfterSeconds } = toRequestError(error);
  switch (code) {
    case "rate_limited": {
      const seconds = retryAfterSeconds ?? SECONDS_PER_MINUTE;
      const duration =
        seconds < SECONDS_PER_MINUTE
          ? t("account.seconds", { seconds })
          : formatDuration(Math.ceil(seconds / SECONDS_PER_MINUTE));
      return t("account.errors.rate_limited", { duration });
    }
    case "account_not_found":
    case "device_error":
    case "invalid_code":
    case "mail_unavailable":
    case "offline":
      return t(`account.errors.${code}`);
    default:
      return t("account.errors.unexpected");
  }
}
