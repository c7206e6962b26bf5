import type { Client } from "@fukuro/core/client";
import type { Tables } from "@fukuro/core/records";
import type { StoreState } from "@fukuro/core/store";
import type { SyncStatus } from "@fukuro/core/sync";
import { createContext, useState } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "./use-required-context";

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  return useRequiredContext(ClientContext, "ClientProvider");
}

/** `selector` must return the same object for the same state, as core's selectors do. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useClient().store, selector);
}

/** Subscribes to one of core's selectors: `useSelector(selectDueReviews, today)`. */
export function useSelector<Arguments extends unknown[], Value>(
  selector: (tables: Tables, ...args: Arguments) => Value,
  ...args: Arguments
): Value {
  return useStoreState((state) => selector(state.tables, ...args));
}

/** Reads the store once, at mount, so that a later change cannot reset a form or move a row. */
export function useInitialStoreState<Value>(selector: (state: StoreState) => Value): Value {
  const { store } = useClient();
  const [value] = useState(() => selector(store.getState()));
  return value;
}

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useClient().sync.status, selector);
}
