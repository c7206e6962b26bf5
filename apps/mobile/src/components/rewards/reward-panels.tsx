import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { ScreenScrollView } from "~/components/ui/screen";
import { SegmentedControl } from "~/components/ui/segmented-control";

import { AvatarGrid } from "./avatar-grid";
import { CoinHistoryList } from "./coin-history-list";
import { TitleSections } from "./title-sections";

const REWARD_PANELS = ["avatars", "titles", "history"] as const;

export type RewardPanel = (typeof REWARD_PANELS)[number];

interface RewardPanelsProps {
  panel: RewardPanel;
  onPanelChange: (panel: RewardPanel) => void;
}

export function RewardPanels({ panel, onPanelChange }: RewardPanelsProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();

  return (
    <>
      <View className="px-gutter pb-3">
        <SegmentedControl
          options={REWARD_PANELS.map((value) => ({ value, label: t(`rewards.${value}.name`) }))}
          value={panel}
          onChange={onPanelChange}
        />
      </View>
      {panel === "history" ? (
        <CoinHistoryList refreshControl={refreshControl} />
      ) : (
        // The key starts each panel at its top.
        <ScreenScrollView key={panel} bottomEdge="tabBar" refreshControl={refreshControl}>
          {panel === "avatars" ? <AvatarGrid /> : <TitleSections />}
        </ScreenScrollView>
      )}
    </>
  );
}
