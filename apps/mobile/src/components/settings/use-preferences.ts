import { updatePreferences } from "@fukuro/core/actions";
import type { EntityData, Preferences } from "@fukuro/core/records";
import { selectPreferences } from "@fukuro/core/settings";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { useSelector } from "~/hooks/use-client";

type SavePreferences = (fields: Partial<EntityData<"preferences">>) => void;

export function usePreferences(): [Preferences, SavePreferences] {
  const { dispatch } = useStoreActions();
  return [useSelector(selectPreferences), (fields) => dispatch(updatePreferences, fields)];
}
