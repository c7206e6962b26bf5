import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "~/components/shell/offline-banner";
import { Screen } from "~/components/ui/screen";
import { StackHeader } from "~/components/ui/screen-header";

import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { type CodePurpose, useCodeRequest } from "./use-code-request";

interface EmailCodeScreenProps {
  purpose: CodePurpose;
  initialEmail?: string;
}

/** Asks for an address, and then for the code that was sent to it. */
export function EmailCodeScreen({
  purpose,
  initialEmail = "",
}: EmailCodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const { sentCode } = codeRequest;
  const [step, setStep] = useState<"email" | "code">("email");

  return (
    <Screen>
      <StackHeader title={t(`account.${purpose}.header`)} />
      <OfflineBanner message={t("account.offline")} />
      {step === "code" && sentCode ? (
        <CodeStep
          purpose={purpose}
          sentCode={sentCode}
          codeRequest={codeRequest}
          onChangeEmail={() => setStep("email")}
        />
      ) : (
        <EmailStep
          purpose={purpose}
          initialEmail={sentCode?.email ?? initialEmail}
          codeRequest={codeRequest}
          onSent={() => setStep("code")}
        />
      )}
    </Screen>
  );
}
