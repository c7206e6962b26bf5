import { router } from "expo-router";

/** Shows Home from any screen. `dismissTo` alone does nothing while another tab is on top. */
export function openHome(): void {
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}
