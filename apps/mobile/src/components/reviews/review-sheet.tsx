import type { Review } from "@fukuro/core/reviews";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { openSessionForm } from "~/components/sessions/session-route";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { Sheet, useSheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";

import { ReviewStage } from "./review-stage";

interface ReviewSheetProps {
  review: Review;
  onComplete: () => void;
  onSkip: () => void;
  onDismiss: () => void;
}

export function ReviewSheet({
  review,
  onComplete,
  onSkip,
  onDismiss,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const sheet = useSheet(onDismiss);
  const { material, session } = review;

  return (
    <Sheet controller={sheet} title={material.name} isTitleHidden>
      <View className="flex-row items-center gap-3">
        <IconTile {...MATERIAL_APPEARANCE[material.type]} />
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {material.name}
          </Text>
          <ReviewStage review={review} />
        </View>
        <IconButton
          icon={Pencil}
          label={t("sessions.edit")}
          onPress={() => sheet.close(() => openSessionForm({ id: session.id }))}
        />
      </View>
      <Card surface="muted" className="gap-1.5">
        <Text variant="caption" color="foregroundSubtle">
          {`${formatDate(session.studyDate)} · ${formatDuration(session.minutes)}`}
        </Text>
        <Text selectable color={session.note ? "foreground" : "foregroundMuted"}>
          {session.note || t("reviews.noNote")}
        </Text>
      </Card>
      <View className="gap-2">
        <Button label={t("reviews.done")} icon={Check} onPress={() => sheet.close(onComplete)} />
        <Button label={t("reviews.skip")} variant="secondary" onPress={() => sheet.close(onSkip)} />
      </View>
    </Sheet>
  );
}
