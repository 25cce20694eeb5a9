import noop from "lodash/noop";
import path from "node:path";
import type { Browser, Locator, Page } from "playwright-core";

import { type Scenario, SCENARIO_STORAGE_KEY } from "@/dev/scenario";
import { SCREEN_SIZES } from "@/dev/screenSizes";
import { ARTIFACTS_DIRECTORY } from "@/scripts/shared/paths";
import { MIN_TOUCH_SIZE, TAB_BAR_HEIGHT } from "@/src/theme/metrics";

import { findLayoutFaults } from "./findLayoutFaults";
import type { Scene, SceneDriver } from "./Scene";

export const SCREENSHOT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "screenshots");
const ACTION_TIMEOUT_MS = 60_000;
const DOM_IDLE_MS = 150;
const MAX_DOM_WAIT_MS = 1200;
/** The smallest phone's keyboard with its suggestions, plus the status bar. */
const KEYBOARD_HEIGHT = 276;
/** Chromium logs this itself when a scene has taken the browser offline. */
const OFFLINE_REQUEST_MESSAGE = "Failed to load resource: net::ERR_INTERNET_DISCONNECTED";

/** Waits until the DOM stops changing, or gives up on a screen that keeps animating. */
function waitForIdleDom(page: Page): Promise<void> {
  return page.evaluate(
    ([idleMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      }),
    [DOM_IDLE_MS, MAX_DOM_WAIT_MS],
  );
}

function createDriver(page: Page, sizeName: string, faults: string[]): SceneDriver {
  const { width, height } = SCREEN_SIZES[sizeName];
  const exposedElements = page.locator(":visible:not([aria-hidden=true] *)");
  const findControl = (label: string | RegExp): Locator =>
    page.getByLabel(label, { exact: true }).and(exposedElements).last();

  async function pressControl(label: string | RegExp): Promise<void> {
    await findControl(label).click();
    await waitForIdleDom(page);
  }

  return {
    page,
    pressControl,
    async returnToTabs() {
      while (await findControl("Back").isVisible()) await pressControl("Back");
    },
    async holdControl(label) {
      await findControl(label).hover();
      await page.mouse.down();
    },
    typeText: (label, text) => findControl(label).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async openKeyboard() {
      // A phone's keyboard covers the tab bar, which a shorter window would still show.
      const coveredHeight = (await findControl("Practice").isVisible()) ? TAB_BAR_HEIGHT : 0;
      await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT + coveredHeight });
    },
    closeKeyboard: () => page.setViewportSize({ width, height }),
    async scrollToEnd() {
      await page.locator("div:visible").evaluateAll((elements) => {
        for (const element of elements) {
          if (getComputedStyle(element).overflowY === "auto")
            element.scrollTop = element.scrollHeight;
        }
      });
      await waitForIdleDom(page);
    },
    changeScenario: (changes) =>
      page.evaluate(
        ([storageKey, scenarioChanges]) => {
          const scenario = JSON.parse(localStorage.getItem(storageKey) ?? "{}");
          localStorage.setItem(storageKey, JSON.stringify({ ...scenario, ...scenarioChanges }));
          window.dispatchEvent(new Event("storage"));
        },
        [SCENARIO_STORAGE_KEY, changes] as const,
      ),
    async captureScreen(name) {
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForIdleDom(page);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, `${sizeName}-${colorScheme}`, `${name}.png`),
          style: ".simulation-label { display: none }",
        });
      }
      const layoutFaults = await page.evaluate(findLayoutFaults, MIN_TOUCH_SIZE);
      faults.push(...layoutFaults.map((fault) => `${name}: ${fault}`));
    },
  };
}

/** Runs `scene` in a new browser profile, and returns a description of each fault. */
export async function runScene(
  browser: Browser,
  origin: string,
  scene: Scene,
  sizeName: string,
): Promise<string[]> {
  const scenario: Partial<Scenario> = {
    startup: sizeName === "small" ? "largestText" : "normal",
    ...scene.scenario,
  };
  const localStorage = [{ name: SCENARIO_STORAGE_KEY, value: JSON.stringify(scenario) }];
  const page = await browser.newPage({
    viewport: SCREEN_SIZES[sizeName],
    deviceScaleFactor: sizeName === "phone" ? 2 : 1,
    locale: "en-GB",
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development server must not hot-reload the page in the middle of a scene.
  await page.routeWebSocket(/./, noop);

  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(`page error: ${error.message}`));
  page.on("console", (message) => {
    if (message.text() === OFFLINE_REQUEST_MESSAGE) return;
    if (message.type() === "error") faults.push(`console error: ${message.text()}`);
  });

  try {
    await page.goto(`${origin}/?app`);
    await scene.run(createDriver(page, sizeName, faults));
  } catch (error) {
    faults.push(String(error));
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, "failures", `${scene.name}-${sizeName}.png`),
    });
  }
  await page.close();
  return faults;
}
