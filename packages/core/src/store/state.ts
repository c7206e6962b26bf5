import type { LocalDate } from "../dates";
import { createInitialTables, EMPTY_TABLES } from "../records";
import type { DeviceLocale, EntityName, RecordKey, Tables } from "../records";
import type { TitleId } from "../rewards";
import type { TimerState } from "../timer";
import type { Queue } from "./queue";

export type Appearance = "system" | "light" | "dark";

/** Settings and one-time flags that stay on this device. */
export interface DeviceState {
  readonly appearance: Appearance;
  readonly timer: TimerState | null;
  readonly hasRequestedPushPermission: boolean;
  /** The latest device zone that matched the account's, or that the user was asked about. */
  readonly acknowledgedTimeZone: string | null;
  readonly goalCelebratedOn: LocalDate | null;
  readonly hasDismissedEmailSuggestion: boolean;
  readonly uncelebratedTitleIds: readonly TitleId[];
}

export interface AccountState {
  /** The server account that the records belong to. Null until the server has been reached. */
  readonly userId: string | null;
  /** The verified address. */
  readonly email: string | null;
  /** The latest verified address, kept after a new registration so that a restore can merge. */
  readonly lastEmail: string | null;
  readonly cursor: string | null;
  /** Epoch milliseconds. */
  readonly lastSyncedAt: number | null;
  /** The account that holds this device's push token. */
  readonly pushTokenUserId: string | null;
  /** A deleted account whose token may still be in the token store. */
  readonly deletedUserId: string | null;
}

/** Something that happened during a sync and that the user must be told once. */
export type Notice =
  | {
      readonly type: "changeRejected";
      readonly entity: EntityName;
      /** Whether the server's version replaced the change, or the record is only on this device. */
      readonly outcome: "reverted" | "notBackedUp";
    }
  | { readonly type: "purchaseRefused"; readonly avatarId: string }
  | { readonly type: "accountDeleted" }
  | { readonly type: "restoreOffered"; readonly email: string };

/** Everything that the device persists. */
export interface StoreState {
  readonly tables: Tables;
  readonly queue: Queue;
  /** The live materials, sessions and scores that the server rejected and has no version of. */
  readonly rejectedRecords: readonly RecordKey[];
  readonly notices: readonly Notice[];
  readonly account: AccountState;
  readonly deviceState: DeviceState;
}

export function createInitialState(locale: DeviceLocale): StoreState {
  return {
    tables: createInitialTables(locale),
    queue: EMPTY_TABLES,
    rejectedRecords: [],
    notices: [],
    account: {
      userId: null,
      email: null,
      lastEmail: null,
      cursor: null,
      lastSyncedAt: null,
      pushTokenUserId: null,
      deletedUserId: null,
    },
    deviceState: {
      appearance: "system",
      timer: null,
      hasRequestedPushPermission: false,
      acknowledgedTimeZone: null,
      goalCelebratedOn: null,
      hasDismissedEmailSuggestion: false,
      uncelebratedTitleIds: [],
    },
  };
}

/** The initial state, with the two settings of `state` that describe the device, not the account. */
export function createErasedState(state: StoreState, locale: DeviceLocale): StoreState {
  const { appearance, hasRequestedPushPermission } = state.deviceState;
  const initialState = createInitialState(locale);
  return {
    ...initialState,
    deviceState: { ...initialState.deviceState, appearance, hasRequestedPushPermission },
  };
}
