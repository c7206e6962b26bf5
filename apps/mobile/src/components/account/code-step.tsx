import { type EmailCode, hasErrorCode } from "@fukuro/core/api";
import { codeFormSchema } from "@fukuro/core/input";
import { zodResolver } from "@hookform/resolvers/zod";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ErrorMessage } from "~/components/ui/error-message";
import { Text } from "~/components/ui/text";
import { useClient } from "~/hooks/use-client";
import { useRequestErrorMessage } from "~/hooks/use-request-error-message";
import { useValidationMessage } from "~/hooks/use-validation-message";

import { CodeInput } from "./code-input";
import { EmailInUseCard } from "./email-in-use-card";
import { ReplaceDataSheet } from "./replace-data-sheet";
import { ResendControls } from "./resend-controls";
import { StepLayout } from "./step-layout";
import type { CodePurpose, CodeRequest, SentCode } from "./use-code-request";
import { useCodeSubmission } from "./use-code-submission";

interface CodeStepProps {
  purpose: CodePurpose;
  sentCode: SentCode;
  codeRequest: CodeRequest;
  onChangeEmail: () => void;
}

export function CodeStep({
  purpose,
  sentCode,
  codeRequest,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useClient();
  const { email } = sentCode;
  const { isEmailInUse, isRestore, isPending, error, submitCode, clearError } =
    useCodeSubmission(purpose);
  const [unconfirmedInput, setUnconfirmedInput] = useState<EmailCode | null>(null);
  const [hasConfirmedReplace, setHasConfirmedReplace] = useState(false);

  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "code" });
  const validationMessage = useValidationMessage(fieldState.error);
  const requestErrorMessage = useRequestErrorMessage(error);
  const errorMessage = validationMessage ?? requestErrorMessage;

  function changeCode(text: string): void {
    form.clearErrors();
    clearError();
    onChange(text);
  }

  function submitForm(): void {
    void form.handleSubmit(({ code }) => {
      const needsConfirmation =
        isRestore && !hasConfirmedReplace && account.wouldReplaceData(email);
      if (needsConfirmation) setUnconfirmedInput({ email, code });
      else submitCode({ email, code });
    })();
  }

  return (
    <StepLayout
      icon={Mail}
      title={t("account.code.title")}
      message={
        <>
          {t("account.code.beforeEmail")}
          <Text>{email}</Text>
          {t("account.code.afterEmail")}
        </>
      }
    >
      <View className="gap-2.5">
        <CodeInput
          ref={ref}
          value={value}
          isInvalid={fieldState.invalid || hasErrorCode(error, "invalid_code")}
          onChange={changeCode}
          onComplete={submitForm}
        />
        {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
      </View>
      {isEmailInUse && <EmailInUseCard />}
      <Button
        label={isRestore ? t("account.restore.submit") : t("account.code.verify")}
        isPending={isPending}
        onPress={submitForm}
      />
      {!isPending && (
        <ResendControls
          key={sentCode.resendAllowedAt}
          sentCode={sentCode}
          codeRequest={codeRequest}
          onResent={() => changeCode("")}
          onChangeEmail={onChangeEmail}
        />
      )}
      {unconfirmedInput && (
        <ReplaceDataSheet
          email={email}
          onConfirm={() => {
            setHasConfirmedReplace(true);
            submitCode(unconfirmedInput);
          }}
          onDismiss={() => setUnconfirmedInput(null)}
        />
      )}
    </StepLayout>
  );
}
