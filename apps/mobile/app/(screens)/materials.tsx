import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MaterialList } from "~/components/materials/material-list";
import { openMaterialForm } from "~/components/materials/material-route";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { IconButton } from "~/components/ui/icon-button";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { StackHeader } from "~/components/ui/screen-header";
import { SegmentedControl } from "~/components/ui/segmented-control";

export default function MaterialsRoute(): ReactElement {
  const { t } = useTranslation();
  const [isArchived, setIsArchived] = useState(false);

  function addMaterial(): void {
    // A new material is active, so that list must be the one under the form.
    setIsArchived(false);
    openMaterialForm();
  }

  return (
    <Screen>
      <StackHeader title={t("materials.title")}>
        <IconButton icon={Plus} label={t("materials.new")} onPress={addMaterial} />
      </StackHeader>
      <OfflineBanner />
      <ScreenScrollView bottomEdge="safeArea">
        <SegmentedControl
          options={[
            { value: false, label: t("materials.status.active") },
            { value: true, label: t("materials.status.archived") },
          ]}
          value={isArchived}
          onChange={setIsArchived}
        />
        <MaterialList isArchived={isArchived} onAdd={addMaterial} />
      </ScreenScrollView>
    </Screen>
  );
}
