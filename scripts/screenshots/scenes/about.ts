import type { Scene } from "@/scripts/screenshots/Scene";

export const ABOUT_SCENES: Scene[] = [
  {
    name: "about",
    async run({ page, pressControl, captureScreen, scrollToEnd, waitForText }) {
      await pressControl("Menu");
      await pressControl("About");
      await captureScreen("about");
      await page.getByText("Credits and licences").evaluate((title) => title.scrollIntoView());
      await captureScreen("about-credits");
      await pressControl("Open-source libraries");
      await page.getByLabel("Open-source libraries").evaluate((row) => row.scrollIntoView());
      await captureScreen("about-libraries");
      await scrollToEnd();
      await captureScreen("about-end");
      await page.evaluate(() => void Object.assign(window, { open: null }));
      await pressControl("Apache License 2.0");
      await waitForText("Couldn’t open a browser");
      await captureScreen("about-no-browser");
    },
  },
];
