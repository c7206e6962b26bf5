import { REVIEW_COINS, selectCoinHistory, SESSION_COINS } from "@fukuro/core/rewards";
import Coins from "lucide-react-native/icons/coins";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollViewProps, View } from "react-native";

import { AddSessionButton } from "~/components/sessions/add-session-button";
import { DayList } from "~/components/ui/day-list";
import { EmptyState } from "~/components/ui/empty-state";
import { useSelector } from "~/hooks/use-client";

import { CoinHistorySection } from "./coin-history-section";

export function CoinHistoryList({
  refreshControl,
}: Pick<ScrollViewProps, "refreshControl">): ReactElement {
  const days = useSelector(selectCoinHistory);

  return (
    <DayList
      data={days}
      renderItem={({ item }) => <CoinHistorySection day={item} />}
      ListEmptyComponent={EmptyCoinHistory}
      refreshControl={refreshControl}
      // No row takes focus, so a keyboard scrolls the list by focusing it.
      tabIndex={0}
    />
  );
}

function EmptyCoinHistory(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="px-gutter">
      <EmptyState
        icon={Coins}
        tone="coin"
        title={t("rewards.history.empty")}
        message={t("rewards.earningRule", {
          sessionCoins: SESSION_COINS,
          reviewCoins: REVIEW_COINS,
        })}
      >
        <AddSessionButton shape="pill" />
      </EmptyState>
    </View>
  );
}
