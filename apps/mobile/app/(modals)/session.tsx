import { findLiveRecord } from "@fukuro/core/records";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionForm } from "~/components/sessions/session-form";
import type { SessionRouteParams } from "~/components/sessions/session-route";
import { NotFoundScreen } from "~/components/shell/not-found-screen";
import { useInitialStoreState } from "~/hooks/use-client";

export default function SessionRoute(): ReactElement {
  const { id = "", ...params } = useLocalSearchParams<SessionRouteParams>();
  const session = useInitialStoreState(({ tables }) => findLiveRecord(tables, "studySession", id));
  if (id && !session) return <NotFoundScreen />;

  return <SessionForm session={session} params={params} />;
}
