import { router } from "expo-router";

export type MaterialRouteParams = {
  /** The material to edit. Omit it to add one. */
  id?: string;
};

export function openMaterialForm(params: MaterialRouteParams = {}): void {
  router.navigate({ pathname: "/material", params });
}
