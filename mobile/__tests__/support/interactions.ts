import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import PagerView from "react-native-pager-view";

// React renders when an `act` scope ends, and a render can start another request.
const RENDER_PASS_COUNT = 8;

/** Advances the fake clock. The default covers the outbox's debounce and a sheet's animation. */
export async function advanceTime(durationMs = 800) {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / RENDER_PASS_COUNT));
  }
}

/** Runs a callback that a native module or the network would call, and renders its consequences. */
export async function dispatchEvent(callback) {
  await act(async () => void callback());
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** A sheet renders after the screen, which may have a button of the same name. */
export async function pressSheetButton(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function swipeToPage(position) {
  fireEvent(screen.UNSAFE_getByType(PagerView), "pageSelected", { nativeEvent: { position } });
  await advanceTime();
}

/** A photo is drawn only once its viewport has a size. */
export async function layOutPhoto() {
  fireEvent(screen.getByTestId("zoomable-view"), "layout", { nativeEvent: { layout: { width: 390, height: 400 } } });
  await advanceTime();
}

export function setOnline(isOnline) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return dispatchEvent(() => listener({ isConnected: isOnline, isInternetReachable: isOnline }));
}

export function setAppState(status) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  return dispatchEvent(() => activeCalls.forEach(([, listener]) => listener(status)));
}
