import { shallow } from "zustand/vanilla/shallow";

import type { Notice, StoreState } from "./state";

/** Skips a duplicate, so that a hundred rejected sessions give one message. */
export function addNotice(state: StoreState, notice: Notice): StoreState {
  const isDuplicate = state.notices.some((existing) => shallow(existing, notice));
  return isDuplicate ? state : { ...state, notices: [...state.notices, notice] };
}

export function removeNotice(state: StoreState, notice: Notice): StoreState {
  return { ...state, notices: state.notices.filter((existing) => !shallow(existing, notice)) };
}
