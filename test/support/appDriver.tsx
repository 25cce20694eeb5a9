import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, BackHandler, StyleSheet } from "react-native";

import { App } from "@/app/App";
import { SEARCH_DEBOUNCE_MS } from "@/src/components/ui/SearchField";
import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/ui/useDoubleTapFilter";

import { createTestPlatform, type TestPlatform } from "./createTestPlatform";

type Label = string | RegExp;

/** React commits between rounds, so each round lets one more dependent query or effect finish. */
const SETTLE_ROUND_COUNT = 5;
const SETTLE_ROUND_MS = 10;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean>();

function trackListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date("2027-01-08T09:00:00"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  AppState.currentState = "active";
  trackListeners(AppState, appStateListeners);
  trackListeners(BackHandler, backListeners);
});

afterEach(() => {
  jest.clearAllTimers();
  // The recorded calls of React Native's mocks would keep each test's whole app in memory.
  jest.clearAllMocks();
});

/** Advances the fake clock by `durationMs`, then lets queries and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_ROUND_MS));
  }
}

/** Launches a fresh install. `configurePlatform` runs before the launch. */
export async function launchApp(configurePlatform?: (platform: TestPlatform) => unknown) {
  const platform = await createTestPlatform();
  await configurePlatform?.(platform);
  render(<App platform={platform} />);
  await advanceTime();
  return platform;
}

export async function restartApp(platform: TestPlatform) {
  screen.unmount();
  render(<App platform={platform} />);
  await advanceTime();
}

export async function sendEvent(element, eventName: string, ...eventData: unknown[]) {
  fireEvent(element, eventName, ...eventData);
  await advanceTime();
}

function isInert(element): boolean {
  if (!element) return false;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents === "none" || isInert(element.parent)
  );
}

/** The second tap of a double tap, which a DoubleTapGuard ignores. */
export async function pressControlImmediately(label: Label) {
  const control = screen.getByLabelText(label);
  // fireEvent would pass a blocked press to the `onPress` prop of a component above the guard.
  if (!isInert(control)) await sendEvent(control, "press");
}

/** Waits first if a DoubleTapGuard would ignore the press. */
export async function pressControl(label: Label) {
  if (isInert(screen.getByLabelText(label))) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressControlImmediately(label);
}

/** Presses each of `elements` before React renders again. */
export async function pressInOneBatch(elements: Parameters<typeof fireEvent.press>[0][]) {
  await act(async () => elements.forEach((element) => fireEvent.press(element)));
  await advanceTime();
}

export async function pressControlTwice(label: Label) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const control = screen.getByLabelText(label);
  await pressInOneBatch([control, control]);
}

export function typeText(label: Label, text: string) {
  return sendEvent(screen.getByLabelText(label), "changeText", text);
}

export async function searchFor(query: string) {
  await sendEvent(screen.getByRole("searchbox"), "changeText", query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export function openCategory(title: string) {
  return pressControl(new RegExp(`^${title}, `));
}

/** Opens a category from Home, then the row at `rowIndex`. */
export async function openItem(categoryTitle: string, rowIndex = 0) {
  await openCategory(categoryTitle);
  await sendEvent(screen.getAllByTestId("item-row")[rowIndex], "press");
}

export async function openDrawerScreen(name: string) {
  await pressControl("Menu");
  // The animated style that reveals the drawer does not update under Jest.
  const menuItems = screen.getAllByRole("menuitem", { includeHiddenElements: true });
  const menuItem = menuItems.find(({ props }) => props.accessibilityLabel === name);
  await sendEvent(menuItem, "press");
}

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}
