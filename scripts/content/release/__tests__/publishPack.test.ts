import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { publishPack } from "@/scripts/content/release/publishPack";
import { MAX_PACK_BYTES } from "@/src/domain/updates/manifest";
import { createTemporaryDirectory } from "@/test/updater/support/testDevice";
import { createUpdateFixture, respondWithBody } from "@/test/updater/support/testHost";
import { buildTestPack, readPackLabel } from "@/test/updater/support/testPacks";

test("the app installs the published files from a static host", async () => {
  const { host, library, updater } = await createUpdateFixture();
  const outputDirectory = path.join(createTemporaryDirectory(), "site");

  await publishPack(await buildTestPack(5), outputDirectory);
  host.handlers.manifest = respondWithBody(
    readFileSync(path.join(outputDirectory, "manifest.json")),
  );
  host.handlers.pack = respondWithBody(readFileSync(path.join(outputDirectory, "pack-5.db")));
  await updater.checkForUpdate();

  expect(host.requestPaths).toContain("/content/pack-5.db");
  expect(await readPackLabel(library)).toBe("pack 5");
});

test("publishing the same pack twice gives the same manifest", async () => {
  const outputDirectory = createTemporaryDirectory();
  const manifest = await publishPack(await buildTestPack(5), outputDirectory);

  expect(await publishPack(await buildTestPack(5), outputDirectory)).toEqual(manifest);
});

test("changed content under a published version is refused", async () => {
  const outputDirectory = createTemporaryDirectory();
  await publishPack(await buildTestPack(5), outputDirectory);
  const changedPack = await buildTestPack(5, "UPDATE content_item SET level = 3");

  await expect(publishPack(changedPack, outputDirectory)).rejects.toThrow("Increase the version");
});

test("a pack over 50 MB is refused and nothing is written", async () => {
  const outputDirectory = createTemporaryDirectory();

  await expect(publishPack(new Uint8Array(MAX_PACK_BYTES + 1), outputDirectory)).rejects.toThrow(
    "the app accepts 50000000",
  );
  expect(readdirSync(outputDirectory)).toEqual([]);
});
