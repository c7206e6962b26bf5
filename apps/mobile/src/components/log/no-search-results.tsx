import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { EmptyState } from "~/components/ui/empty-state";

interface NoSearchResultsProps {
  hasMaterialFilter: boolean;
  onClearMaterialFilter: () => void;
}

export function NoSearchResults({
  hasMaterialFilter,
  onClearMaterialFilter,
}: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="foregroundMuted"
      title={t("log.noResults.title")}
      message={t("log.noResults.message")}
    >
      {hasMaterialFilter && (
        <Button
          label={t("log.noResults.searchAll")}
          variant="secondary"
          shape="pill"
          onPress={onClearMaterialFilter}
        />
      )}
    </EmptyState>
  );
}
