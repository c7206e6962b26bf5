import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddSessionButton } from "~/components/sessions/add-session-button";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { EmptyState } from "~/components/ui/empty-state";
import { ScreenScrollView } from "~/components/ui/screen";

export function EmptyLog(): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();

  return (
    <ScreenScrollView bottomEdge="tabBar" refreshControl={refreshControl}>
      <EmptyState icon={NotebookPen} title={t("log.empty.title")} message={t("log.empty.message")}>
        <AddSessionButton shape="pill" />
      </EmptyState>
    </ScreenScrollView>
  );
}
