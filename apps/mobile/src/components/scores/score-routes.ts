import { getTestKey, type TestIdentity } from "@fukuro/core/scores";
import { type Href, router } from "expo-router";

export type TestRouteParams = {
  /** From `getTestKey`: the test that Scores shows, or that a new form starts with. */
  testKey?: string;
};

export type ScoreRouteParams = TestRouteParams & {
  /** The score to edit. */
  id?: string;
};

export function getScoresHref(test: TestIdentity): Href {
  return { pathname: "/scores", params: { testKey: getTestKey(test) } };
}

export function openScoreForm(params: ScoreRouteParams = {}): void {
  router.navigate({ pathname: "/score", params });
}

export function openExamTargetForm(params: TestRouteParams = {}): void {
  router.navigate({ pathname: "/exam-target", params });
}
