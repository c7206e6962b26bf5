import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { showToast } from "~/components/ui/toast";
import { useClient } from "~/hooks/use-client";
import { useRequestErrorMessage } from "~/hooks/use-request-error-message";
import { openHome } from "~/lib/navigation";

import { DeleteAccountSheet } from "./delete-account-sheet";

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { account } = useClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => account.deleteAccount(),
    onSuccess() {
      setIsSheetOpen(false);
      openHome();
      showToast({ title: t("account.delete.done"), message: t("account.delete.doneMessage") });
    },
    // The user may have closed the sheet during the request, and has to see that it failed.
    onError: () => setIsSheetOpen(true),
  });
  const errorMessage = useRequestErrorMessage(error);

  function handleDismiss(): void {
    setIsSheetOpen(false);
    if (error) reset();
  }

  return (
    <Card hasPadding={false} className="mt-3">
      <Button
        label={t("account.delete.label")}
        icon={Trash}
        variant="dangerLink"
        isPending={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteAccountSheet
          isPending={isPending}
          errorMessage={errorMessage}
          onConfirm={() => mutate()}
          onDismiss={handleDismiss}
        />
      )}
    </Card>
  );
}
