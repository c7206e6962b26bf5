import { emailFormSchema } from "@fukuro/core/input";
import { zodResolver } from "@hookform/resolvers/zod";
import AtSign from "lucide-react-native/icons/at-sign";
import History from "lucide-react-native/icons/history";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ErrorMessage } from "~/components/ui/error-message";
import { TextField } from "~/components/ui/text-field";

import { StepLayout } from "./step-layout";
import type { CodePurpose, CodeRequest } from "./use-code-request";

const ICONS = { register: ShieldCheck, change: AtSign, restore: History };

interface EmailStepProps {
  purpose: CodePurpose;
  initialEmail: string;
  codeRequest: CodeRequest;
  onSent: () => void;
}

export function EmailStep({
  purpose,
  initialEmail,
  codeRequest: { sendCode, isPending, errorMessage },
  onSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  function submitForm(): void {
    void handleSubmit(({ email }) => sendCode(email, onSent))();
  }

  return (
    <StepLayout
      icon={ICONS[purpose]}
      title={t(`account.${purpose}.title`)}
      message={t(`account.${purpose}.message`)}
    >
      <View className="gap-2">
        <TextField
          control={control}
          name="email"
          label={t("account.email.label")}
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
      </View>
      <Button label={t("account.email.submit")} isPending={isPending} onPress={submitForm} />
    </StepLayout>
  );
}
