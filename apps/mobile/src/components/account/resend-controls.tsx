import { MS_PER_SECOND } from "@fukuro/core/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ErrorMessage } from "~/components/ui/error-message";
import { Text } from "~/components/ui/text";
import { useNow } from "~/hooks/use-now";

import type { CodeRequest, SentCode } from "./use-code-request";

interface ResendControlsProps {
  sentCode: SentCode;
  codeRequest: CodeRequest;
  onResent: () => void;
  onChangeEmail: () => void;
}

/** The two ways to get another code: to the same address after a countdown, or to another one. */
export function ResendControls({
  sentCode: { email, resendAllowedAt },
  codeRequest: { sendCode, isPending, errorMessage },
  onResent,
  onChangeEmail,
}: ResendControlsProps): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAllowedAt - useNow(MS_PER_SECOND)) / MS_PER_SECOND);

  return (
    <View className="-mt-3">
      {seconds > 0 ? (
        <Text variant="secondary" color="foregroundSubtle" isTabular className="py-3 text-center">
          {t("account.code.resendIn", { seconds })}
        </Text>
      ) : (
        <Button
          label={t("account.code.resend")}
          variant="link"
          shape="pill"
          isPending={isPending}
          onPress={() => sendCode(email, onResent)}
        />
      )}
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
      <Button
        label={t("account.code.changeEmail")}
        variant="ghost"
        shape="pill"
        onPress={onChangeEmail}
      />
    </View>
  );
}
