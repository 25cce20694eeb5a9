import { readFile } from "node:fs/promises";
import path from "node:path";

import { launchChromium } from "@/scripts/shared/launchChromium";
import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";
import { DARK_COLORS, LIGHT_COLORS } from "@/src/theme/colors";

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/images");
const IMAGE_SIZE = 1024;
const FILLED_BUBBLE = "svg { color: white } svg > path { fill: white }";

/** The CSS that turns logo.svg into each image. Android crops adaptive icons to their middle 61%. */
const IMAGE_STYLES = {
  icon: `body { background: ${LIGHT_COLORS.primary} } svg { height: 74% } ${FILLED_BUBBLE}`,
  "adaptive-icon": `svg { height: 48% } ${FILLED_BUBBLE}`,
  "adaptive-icon-monochrome": "svg { height: 48%; filter: brightness(0) }",
  "splash-light": `svg { height: 100%; color: ${LIGHT_COLORS.text} }`,
  "splash-dark": `svg { height: 100%; color: ${DARK_COLORS.text} }`,
};

void runCommand(async () => {
  const logo = await readFile(path.join(IMAGE_DIRECTORY, "logo.svg"), "utf8");
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  for (const [name, style] of Object.entries(IMAGE_STYLES)) {
    const layout =
      "body { display: flex; align-items: center; justify-content: center; height: 100vh; margin: 0 }";
    await page.setContent(`<style>${layout} ${style}</style>${logo}`);
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
});
