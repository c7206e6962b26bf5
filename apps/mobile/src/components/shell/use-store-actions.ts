import type { Action } from "@fukuro/core/actions";
import type { DeviceState, Notice } from "@fukuro/core/store";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "~/components/ui/toast";
import { useClient } from "~/hooks/use-client";

type CommitOutcome<Result> = { isSaved: true; result: Result } | { isSaved: false };

interface StoreActions {
  dispatch: <Input, Result>(
    action: Action<Input, Result>,
    input: NoInfer<Input>,
    deviceStatePatch?: Partial<DeviceState>,
  ) => CommitOutcome<Result>;
  updateDeviceState: (patch: Partial<DeviceState>) => CommitOutcome<void>;
  dismissNotice: (notice: Notice) => CommitOutcome<void>;
}

/** The store's write functions for event handlers. A failed write shows a toast and changes nothing. */
export function useStoreActions(): StoreActions {
  const { t } = useTranslation();
  const { store } = useClient();

  return useMemo(() => {
    function tryCommit<Result>(commit: () => Result): CommitOutcome<Result> {
      try {
        return { isSaved: true, result: commit() };
      } catch (error) {
        console.error("Store commit failed", error);
        showToast({
          icon: TriangleAlert,
          tone: "danger",
          title: t("shell.saveFailed.title"),
          message: t("shell.saveFailed.message"),
        });
        return { isSaved: false };
      }
    }

    return {
      dispatch: (action, input, patch) => tryCommit(() => store.dispatch(action, input, patch)),
      updateDeviceState: (patch) => tryCommit(() => store.updateDeviceState(patch)),
      dismissNotice: (notice) => tryCommit(() => store.dismissNotice(notice)),
    };
  }, [store, t]);
}
