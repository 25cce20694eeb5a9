import { describeUpdateFailure } from "@/src/domain/updates/updateFailure";
import { readUserRecords } from "@/test/support/userDatabase";

import { launchApp, recordSnapshots } from "./support/testDevice";
import { createUpdateFixture } from "./support/testHost";
import { buildTestPack, readPackLabel } from "./support/testPacks";

const BEFORE_SWITCH = { version: 3, state: { status: "failed", reason: "interrupted" } };
const AFTER_SWITCH = { version: 4, state: { status: "idle" } };

const INSTALL_STEPS = [
  { step: "recording the download", change: "commit", ...BEFORE_SWITCH },
  { step: "part of the download", change: "download first chunk", ...BEFORE_SWITCH },
  { step: "the whole download", change: "download last chunk", ...BEFORE_SWITCH },
  { step: "recording the verification", change: "commit", ...BEFORE_SWITCH },
  { step: "the rename", change: "move to content/pack-4.db", ...BEFORE_SWITCH },
  { step: "recording the new pack", change: "commit", ...AFTER_SWITCH },
  { step: "deleting the old pack", change: "delete content/pack-3.db", ...AFTER_SWITCH },
].map((step, stepIndex) => ({ ...step, stepIndex }));

/** Updates downloaded pack 3 to pack 4 and snapshots the device after each step. */
async function recordInstall() {
  const { device, host, updater, userRecords } = await createUpdateFixture();
  await updater.checkForUpdate();
  await host.publishPack(4, await buildTestPack(4));
  const snapshots = recordSnapshots(device);
  await updater.checkForUpdate();
  return { snapshots, userRecords };
}

test("INSTALL_STEPS lists every durable change of an install", async () => {
  const { snapshots } = await recordInstall();

  expect(snapshots.map(({ change }) => change)).toEqual(INSTALL_STEPS.map(({ change }) => change));
});

describe.each(INSTALL_STEPS)(
  "when the process ends after $step",
  ({ stepIndex, version, state }) => {
    test(`the next launch has pack ${version}, every user record and no stale file`, async () => {
      const { snapshots, userRecords } = await recordInstall();

      const { files, library, updater, userDatabase } = await launchApp(
        snapshots[stepIndex].device,
      );

      expect(await readPackLabel(library)).toBe(`pack ${version}`);
      expect(updater.getState()).toEqual(state);
      expect(await readUserRecords(userDatabase)).toEqual(userRecords);
      expect(await files.listFileNames("content")).toEqual(["bundled-v2.db", `pack-${version}.db`]);
    });

    test("the next check ends on pack 4", async () => {
      const { snapshots } = await recordInstall();
      const { library, updater } = await launchApp(snapshots[stepIndex].device);

      await updater.checkForUpdate();

      expect(await readPackLabel(library)).toBe("pack 4");
    });
  },
);

test("an interrupted update says so and offers Retry", () => {
  expect(describeUpdateFailure("interrupted")).toEqual({
    message: expect.stringContaining("closed before the update finished"),
    canRetry: true,
  });
});
