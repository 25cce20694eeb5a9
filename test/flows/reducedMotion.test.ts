import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { Drawer as SlidingDrawer } from "react-native-drawer-layout";
import { ScreenStackItem } from "react-native-screens";

import {
  launchApp,
  openCategory,
  openDrawerScreen,
  pressControl,
  sendEvent,
} from "@/test/support/appDriver";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));

test("the menu opens without the sliding drawer", async () => {
  await launchApp();

  await pressControl("Menu");

  expect(screen.getByRole("menuitem", { name: "Settings" })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(SlidingDrawer)).toBeNull();
});

test("a menu entry replaces the menu with its screen", async () => {
  await launchApp();

  await openDrawerScreen("Settings");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("a tap beside the menu closes it", async () => {
  await launchApp();
  await pressControl("Menu");

  await pressControl("Close menu");

  expect(screen.queryByRole("menuitem")).toBeNull();
});

test("Android Back closes the menu", async () => {
  await launchApp();
  await pressControl("Menu");

  await sendEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.queryByRole("menuitem")).toBeNull();
});

test("a screen opens without a transition", async () => {
  await launchApp();

  await openCategory("Dialogues");

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation).toBe("none");
});
