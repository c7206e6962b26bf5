import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionForm } from "~/components/sessions/session-form";
import type { SessionRouteParams } from "~/components/sessions/session-route";
import { NotFoundScreen } from "~/components/shell/not-found-screen";
import { useInitialRecord } from "~/hooks/use-initial-record";

export default function SessionRoute(): ReactElement {
  const params = useLocalSearchParams<SessionRouteParams>();
  const session = useInitialRecord("studySession", params.id);
  if (params.id && !session) return <NotFoundScreen />;

  return <SessionForm session={session} params={params} />;
}
