import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExamTargetForm } from "~/components/scores/exam-target-form";
import type { TestRouteParams } from "~/components/scores/score-routes";

export default function ExamTargetRoute(): ReactElement {
  const { testKey } = useLocalSearchParams<TestRouteParams>();
  return <ExamTargetForm testKey={testKey} />;
}
