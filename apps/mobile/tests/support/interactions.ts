import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, DeviceEventEmitter, StyleSheet } from "react-native";

import { DOUBLE_TAP_TIMEOUT_MS } from "~/components/ui/double-tap-guard";

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function isTouchBlocked(element) {
  if (!element) return false;
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents === "none" || isTouchBlocked(element.parent);
}

/** Like a user's deliberate tap, it comes after any `DoubleTapGuard` around the control has expired. */
export async function pressControl(
  role: "button" | "link" | "radio" | "switch",
  name: string | RegExp,
) {
  const control = screen.getByRole(role, { name });
  if (isTouchBlocked(control)) await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  fireEvent.press(control);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}

/** The second tap of a double tap. */
export async function pressButtonImmediately(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
}

/** On iOS the segments are drawn natively, so the test sends the control's own event. */
export async function selectSegment(label: string) {
  const [control] = screen.UNSAFE_root.findAll((node) => node.props.values?.includes(label));
  fireEvent(control, "change", {
    nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) },
  });
  await advanceTime(0);
}

export async function typeText(inputLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(inputLabel), text);
  await advanceTime(0);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => DeviceEventEmitter.emit("appStateChange", state));
  await advanceTime(0);
}

/** Leaves the app and returns to it, which syncs and reads the device's settings again. */
export async function resumeApp() {
  await setAppState("background");
  await setAppState("active");
}
