import { type EmailCode, hasErrorCode } from "@fukuro/core/api";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { showToast } from "~/components/ui/toast";
import { useClient } from "~/hooks/use-client";
import { playSuccessHaptic } from "~/lib/haptics";
import { openHome } from "~/lib/navigation";

import { type CodePurpose, SENT_CODE_QUERY_KEY } from "./use-code-request";

interface CodeSubmission {
  /** The address has another account, so the same code now restores that account. */
  isEmailInUse: boolean;
  isRestore: boolean;
  isPending: boolean;
  error: Error | null;
  submitCode: (input: EmailCode) => void;
  clearError: () => void;
}

/** Links the address or restores its account, and then leaves the screen. */
export function useCodeSubmission(purpose: CodePurpose): CodeSubmission {
  const { t } = useTranslation();
  const { account } = useClient();
  const queryClient = useQueryClient();
  const [isEmailInUse, setIsEmailInUse] = useState(false);
  const isRestore = purpose === "restore" || isEmailInUse;
  const { mutate, reset, variables, error, isPending, isSuccess } = useMutation({
    mutationFn: isRestore ? account.restore : account.verifyEmail,
    onSuccess: () => queryClient.removeQueries({ queryKey: SENT_CODE_QUERY_KEY }),
    onError(requestError) {
      if (hasErrorCode(requestError, "email_in_use")) setIsEmailInUse(true);
    },
  });

  // A session that was saved during the download would be lost when the download replaces the data.
  usePreventRemove(isRestore && isPending, Keyboard.dismiss);

  const leaveScreen = useEffectEvent(() => {
    Keyboard.dismiss();
    playSuccessHaptic();
    showToast({
      title: t(`account.${isRestore ? "restore" : purpose}.done`),
      message: variables?.email,
    });
    if (isRestore) openHome();
    else router.back();
  });
  // Unlike `onSuccess`, an effect runs after `usePreventRemove` has released the screen.
  useEffect(() => {
    if (isSuccess) leaveScreen();
  }, [isSuccess]);

  const isBusy = isPending || isSuccess;
  return {
    isEmailInUse,
    isRestore,
    isPending: isBusy,
    error: hasErrorCode(error, "email_in_use") ? null : error,
    submitCode(input) {
      if (!isBusy) mutate(input);
    },
    clearError() {
      if (error) reset();
    },
  };
}
