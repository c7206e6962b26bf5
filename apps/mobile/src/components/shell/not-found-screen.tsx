import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/ui/empty-state";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { StackHeader } from "~/components/ui/screen-header";

/** Shown for a link to an unknown route or a deleted record. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("shell.notFound.header")} />
      <ScreenScrollView bottomEdge="safeArea">
        <EmptyState
          icon={SearchX}
          tone="foregroundMuted"
          title={t("shell.notFound.title")}
          message={t("shell.notFound.message")}
        />
      </ScreenScrollView>
    </Screen>
  );
}
