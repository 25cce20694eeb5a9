import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import PQueue from "p-queue";

import { SCREEN_SIZES } from "@/dev/screenSizes";
import { launchChromium } from "@/scripts/shared/launchChromium";
import { runCommand } from "@/scripts/shared/runCommand";

import { runScene, SCREENSHOT_DIRECTORY } from "./runScene";
import type { Scene } from "./Scene";
import { SCENES } from "./scenes";
import { servePreview } from "./servePreview";

// Usage: main.ts [--origin <running preview>] [--size phone|small|tablet]... [<scene name prefix>...]
void runCommand(async () => {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
      origin: { type: "string" },
      size: { type: "string", multiple: true, default: Object.keys(SCREEN_SIZES) },
    },
  });
  const scenes = SCENES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) throw new Error(`No scene name starts with ${prefixes.join(" or ")}.`);

  const origin = values.origin ?? (await servePreview());
  const browser = await launchChromium();
  const queue = new PQueue({ concurrency: availableParallelism() });

  async function runAndReportScene(scene: Scene, sizeName: string): Promise<void> {
    let faults = await runScene(browser, origin, scene, sizeName);
    // On a busy machine, a toast or a recording can expire while it is being captured.
    if (faults.length === 1 && faults[0].startsWith("TimeoutError")) {
      console.log(`retrying ${scene.name} (${sizeName}) after ${faults[0]}`);
      faults = await runScene(browser, origin, scene, sizeName);
    }

    console.log(`${faults.length === 0 ? "ok" : "FAILED"} ${scene.name} (${sizeName})`);
    for (const fault of new Set(faults)) console.log(`  ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }

  await queue.addAll(
    scenes.flatMap((scene) =>
      values.size.map((sizeName) => () => runAndReportScene(scene, sizeName)),
    ),
  );
  await browser.close();
  console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
});
