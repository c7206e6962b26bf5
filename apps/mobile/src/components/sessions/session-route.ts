import { router } from "expo-router";

export type SessionRouteParams = {
  /** The session to edit. The other parameters fill the form of a new session. */
  id?: string;
  materialId?: string;
  studyDate?: string;
  minutes?: string;
  scheduleReviews?: `${boolean}`;
  /** With `timer`, saving also clears the timer and returns to Home. */
  source?: "timer";
};

export function openSessionForm(params: SessionRouteParams = {}): void {
  // Unlike `push`, `navigate` opens one form after a double tap.
  router.navigate({ pathname: "/session", params });
}
