import type { Page } from "playwright-core";

import type { Scenario } from "@/dev/scenario";

export type SceneDriver = {
  page: Page;
  /** Presses the last visible control with this accessibility label. */
  pressControl(label: string | RegExp): Promise<void>;
  /** Presses the control and keeps it down until `page.mouse.up()`. */
  holdControl(label: string | RegExp): Promise<void>;
  typeText(label: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Shrinks the window to the height that an open keyboard leaves. */
  openKeyboard(): Promise<void>;
  closeKeyboard(): Promise<void>;
  /** Scrolls every visible scroll view to its end. */
  scrollToEnd(): Promise<void>;
  /** Presses Back until the bottom tabs show. */
  returnToTabs(): Promise<void>;
  changeScenario(changes: Partial<Scenario>): Promise<void>;
  /** Checks the layout, and saves it in the light and dark colour schemes. */
  captureScreen(name: string): Promise<void>;
};

/** A walk through the app that starts on Home after a fresh install. */
export type Scene = {
  name: string;
  scenario?: Partial<Scenario>;
  run(driver: SceneDriver): Promise<void>;
};
