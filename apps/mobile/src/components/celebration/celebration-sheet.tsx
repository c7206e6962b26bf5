import type { SaveSessionResult } from "@fukuro/core/actions";
import type { TitleId } from "@fukuro/core/rewards";
import Award from "lucide-react-native/icons/award";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EarnedTitleRow } from "~/components/rewards/earned-title-row";
import { Button } from "~/components/ui/button";
import { Icon } from "~/components/ui/icon";
import { ListCard } from "~/components/ui/list-card";
import { Sheet, useSheet } from "~/components/ui/sheet";

import { CelebrationHeader } from "./celebration-header";
import { SavedSessionSummary } from "./saved-session-summary";

interface CelebrationSheetProps {
  /** Null when the titles were unlocked by something other than a saved session. */
  saveResult: SaveSessionResult | null;
  titleIds: readonly TitleId[];
  onDismiss: () => void;
}

export function CelebrationSheet({
  saveResult,
  titleIds,
  onDismiss,
}: CelebrationSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onDismiss);

  return (
    <Sheet controller={sheet} title={t("celebration.label")} isTitleHidden>
      {saveResult ? (
        <SavedSessionSummary result={saveResult} />
      ) : (
        <CelebrationHeader
          icon={<Icon icon={Award} size={40} color="coin" />}
          title={t("celebration.newTitles", { count: titleIds.length })}
          message={t("celebration.titleMessage")}
        />
      )}
      {titleIds.length > 0 && (
        <ListCard surface="muted">
          {titleIds.map((titleId) => (
            <EarnedTitleRow
              key={titleId}
              titleId={titleId}
              subtitle={saveResult ? t("celebration.newTitle") : undefined}
            />
          ))}
        </ListCard>
      )}
      <Button label={t("common.continue")} onPress={() => sheet.close()} />
    </Sheet>
  );
}
