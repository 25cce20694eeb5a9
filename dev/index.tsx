import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { App } from "@/app/App";

import { createDevPlatform } from "./createDevPlatform";
import { Workbench } from "./workbench/Workbench";

const MIN_WORKBENCH_WIDTH = 800;

/** react-native-svg's web build gives React a misspelt attribute for every progress ring. */
function silenceSvgWarning(): void {
  const logError = console.error;
  console.error = (...values) => {
    if (!values.includes("transform-origin")) logError(...values);
  };
}

function registerApp(): void {
  // @gorhom/bottom-sheet calls this React Native API, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  silenceSvgWarning();
  // A change in the control panel reaches the app as a return to the foreground.
  window.addEventListener("storage", () => document.dispatchEvent(new Event("visibilitychange")));

  const platform = createDevPlatform();
  registerRootComponent(() => <App platform={platform} />);
}

const isAppOnly =
  new URLSearchParams(location.search).has("app") || window.innerWidth < MIN_WORKBENCH_WIDTH;
if (isAppOnly) registerApp();
else registerRootComponent(Workbench);
