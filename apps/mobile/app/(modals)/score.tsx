import { findLiveRecord } from "@fukuro/core/records";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScoreForm } from "~/components/scores/score-form";
import type { ScoreRouteParams } from "~/components/scores/score-routes";
import { NotFoundScreen } from "~/components/shell/not-found-screen";
import { useInitialStoreState } from "~/hooks/use-client";

export default function ScoreRoute(): ReactElement {
  const { id = "", testKey } = useLocalSearchParams<ScoreRouteParams>();
  const record = useInitialStoreState(({ tables }) => findLiveRecord(tables, "scoreRecord", id));
  if (id && !record) return <NotFoundScreen />;

  return <ScoreForm record={record} testKey={testKey} />;
}
