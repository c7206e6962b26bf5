import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";

import { openExamTargetForm, type TestRouteParams } from "./score-routes";

export function ExamTargetPrompt({ testKey }: TestRouteParams): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Flag} tone="coin" />}
        title={t("scores.exam.set")}
        subtitle={t("scores.exam.setDescription")}
        hasChevron
        onPress={() => openExamTargetForm({ testKey })}
      />
    </ListCard>
  );
}
