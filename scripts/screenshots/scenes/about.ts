import type { Scene } from "@/scripts/screenshots/Scene";

export const ABOUT_SCENES: Scene[] = [
  {
    name: "about",
    async run({ page, pressControl, captureScreen }) {
      await pressControl("Menu");
      await pressControl("About");
      await captureScreen("about");
      await page.getByText("Credits and licences").evaluate((title) => title.scrollIntoView());
      await captureScreen("about-credits");
      await pressControl("Open-source libraries");
      await page.getByLabel("Open-source libraries").evaluate((row) => row.scrollIntoView());
      await captureScreen("about-libraries");
    },
  },
];
