import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { App } from "@/app/App";

import { createDevPlatform } from "./createDevPlatform";
import { Workbench } from "./workbench/Workbench";

const MIN_WORKBENCH_WIDTH = 880;

/** react-native-svg's web build gives React a misspelt attribute for every progress ring. */
function silenceSvgWarning(): void {
  const logError = console.error;
  console.error = (...values) => {
    if (!values.includes("transform-origin")) logError(...values);
  };
}

/**
 * React Navigation gives a covered screen `display: none` in a browser. FlashList then measures
 * each row as 0 points high and mounts all of them. A phone keeps a covered screen's layout.
 */
function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}

function registerApp(): void {
  // @gorhom/bottom-sheet calls this React Native API, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  silenceSvgWarning();
  preserveCoveredScreenLayout();
  // A change in the control panel reaches the app as a return to the foreground.
  window.addEventListener("storage", () => document.dispatchEvent(new Event("visibilitychange")));

  const platform = createDevPlatform();
  registerRootComponent(() => <App platform={platform} />);
}

const isAppOnly =
  new URLSearchParams(location.search).has("app") || window.innerWidth < MIN_WORKBENCH_WIDTH;
if (isAppOnly) registerApp();
else registerRootComponent(Workbench);
