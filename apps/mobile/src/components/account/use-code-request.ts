import { RESEND_COOLDOWN_MS } from "@fukuro/core/account";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useClient } from "~/hooks/use-client";
import { useRequestErrorMessage } from "~/hooks/use-request-error-message";
import { useServices } from "~/hooks/use-services";

export const SENT_CODE_QUERY_KEY = ["sentCode"];

/** The operation that the emailed code authorizes. */
export type CodePurpose = "register" | "change" | "restore";

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAllowedAt: number;
}

export interface CodeRequest {
  /** The latest code that was sent. A later request that fails leaves it valid. */
  sentCode: SentCode | null;
  isPending: boolean;
  errorMessage: string | undefined;
  sendCode: (email: string, onSent: () => void) => void;
}

export function useCodeRequest(): CodeRequest {
  const { account } = useClient();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  // A user who left the screen and returns during the cooldown can only use the code already sent.
  const [sentCode, setSentCode] = useState(() => {
    const previousCode = queryClient.getQueryData<SentCode>(SENT_CODE_QUERY_KEY);
    return previousCode && clock.now() < previousCode.resendAllowedAt ? previousCode : null;
  });
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: account.requestCode,
    onSuccess(_, email) {
      const nextCode = { email, resendAllowedAt: clock.now() + RESEND_COOLDOWN_MS };
      queryClient.setQueryData(SENT_CODE_QUERY_KEY, nextCode);
      setSentCode(nextCode);
    },
  });

  function sendCode(email: string, onSent: () => void): void {
    if (isPending) return;
    const hasRecentCode = sentCode?.email === email && clock.now() < sentCode.resendAllowedAt;
    if (hasRecentCode) {
      reset();
      onSent();
    } else {
      mutate(email, { onSuccess: onSent });
    }
  }

  return { sentCode, isPending, errorMessage: useRequestErrorMessage(error), sendCode };
}
