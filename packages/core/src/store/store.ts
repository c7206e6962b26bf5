import { createStore, type StoreApi } from "zustand/vanilla";

import type { Action, ActionContext } from "../actions";
import { getLocalDate } from "../dates";
import type { DeviceLocale, Tables } from "../records";
import { selectTimeZone } from "../settings";
import {
  createJournaledStorage,
  type KeyValueStorage,
  type StorageWrite,
} from "./journaled-storage";
import { applyLocalChanges, applyTitleUnlocks } from "./local-changes";
import { removeNotice } from "./notices";
import { QUARANTINE_KEY } from "./quarantine";
import { createInitialState } from "./state";
import type { AccountState, DeviceState, Notice, StoreState } from "./state";
import { listStorageWrites, readState } from "./storage-format";

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface StoreDependencies {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  /** Returns a new lowercase UUID. */
  readonly generateId: () => string;
  readonly getDeviceDefaults: () => DeviceLocale;
}

/**
 * A zustand store whose state is on disk before it is visible. Every function that changes it
 * throws if the write fails, and then changes nothing.
 */
export interface Store extends Omit<StoreApi<StoreState>, "setState"> {
  /** Commits the action's changes. `deviceStatePatch` commits with them, or not at all. */
  dispatch<Input, Result>(
    action: Action<Input, Result>,
    input: Input,
    deviceStatePatch?: Partial<DeviceState>,
  ): Result;
  updateDeviceState(patch: Partial<DeviceState>): void;
  dismissNotice(notice: Notice): void;
  /** For the sync and account modules. */
  updateAccount(patch: Partial<AccountState>): void;
  /** For the sync and account modules. It queues nothing but the titles that `patch` unlocks. */
  commit(patch: Partial<StoreState>): void;
  /** Commits the state after an account deletion, and removes any quarantined data with it. */
  commitDeletion(state: StoreState): void;
}

/** Throws a `StoredDataError`, without writing, if the stored data is newer or unreadable. */
export function openStore(dependencies: StoreDependencies): Store {
  const { clock, generateId, getDeviceDefaults } = dependencies;
  const storage = createJournaledStorage(dependencies.storage);
  const storedState = readState(storage);
  const initialState = storedState ?? createInitialState(getDeviceDefaults());
  if (storedState) storage.replayJournal();
  else storage.writeBatch(listStorageWrites(null, initialState));

  const { getState, getInitialState, setState, subscribe } = createStore(() => initialState);

  function createActionContext(tables: Tables): ActionContext {
    const now = clock.now();
    const timeZone = selectTimeZone(tables, getDeviceDefaults().timeZone);
    return { now, today: getLocalDate(now, timeZone), generateId };
  }

  function commit(patch: Partial<StoreState>, extraWrites: StorageWrite[] = []): void {
    const previous = getState();
    let next = { ...previous, ...patch };
    if (next.tables !== previous.tables) {
      next = applyTitleUnlocks(next, createActionContext(next.tables));
    }
    storage.writeBatch([...listStorageWrites(previous, next), ...extraWrites]);
    setState(next);
  }

  function commitDeletion(state: StoreState): void {
    commit(state, [[QUARANTINE_KEY, null]]);
  }

  function dispatch<Input, Result>(
    action: Action<Input, Result>,
    input: Input,
    deviceStatePatch?: Partial<DeviceState>,
  ): Result {
    const state = getState();
    const { changes, result } = action(state.tables, input, createActionContext(state.tables));
    if (changes.length > 0) {
      const deviceState = deviceStatePatch
        ? { ...state.deviceState, ...deviceStatePatch }
        : state.deviceState;
      commit({ ...applyLocalChanges(state, changes), deviceState });
    }
    return result;
  }

  function updateDeviceState(patch: Partial<DeviceState>): void {
    commit({ deviceState: { ...getState().deviceState, ...patch } });
  }

  function dismissNotice(notice: Notice): void {
    commit(removeNotice(getState(), notice));
  }

  function updateAccount(patch: Partial<AccountState>): void {
    commit({ account: { ...getState().account, ...patch } });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    dispatch,
    updateDeviceState,
    dismissNotice,
    updateAccount,
    commit,
    commitDeletion,
  };
}
