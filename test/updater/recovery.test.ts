import type { UpdateState } from "@/src/services/content/contentUpdater";

import { launchApp } from "./support/testDevice";
import { createUpdateFixture, respondWithStatus, type UpdateFixture } from "./support/testHost";
import { buildTestPack, readPackLabel } from "./support/testPacks";

let fixture: UpdateFixture;

beforeEach(async () => {
  fixture = await createUpdateFixture();
});

async function getStateAfterRestart() {
  return (await launchApp(fixture.device)).updater.getState();
}

test("a disk too full to record the failure still reports it", async () => {
  fixture.device.freeBytes = 0;

  await fixture.updater.checkForUpdate();

  expect(fixture.updater.getState()).toEqual({ status: "failed", reason: "storageFailed" });
});

test("a failed update keeps a previously downloaded pack", async () => {
  await fixture.updater.checkForUpdate();
  await fixture.host.publishPack(4, await buildTestPack(4), { sha256: "0".repeat(64) });

  await fixture.updater.checkForUpdate();

  const { library, updater } = await launchApp(fixture.device);
  expect(updater.getState()).toEqual({ status: "failed", reason: "hashMismatch" });
  expect(await readPackLabel(library)).toBe("pack 3");
});

describe("a failed status", () => {
  beforeEach(async () => {
    fixture.host.handlers.pack = respondWithStatus(500);
    await fixture.updater.checkForUpdate();
  });

  test("is cleared by a retry that installs the pack", async () => {
    await fixture.publishAndCheck(3);

    expect(await readPackLabel(fixture.library)).toBe("pack 3");
    expect(await getStateAfterRestart()).toEqual({ status: "idle" });
  });

  test("is cleared when the host withdraws the pack", async () => {
    await fixture.publishAndCheck(2);

    expect(await getStateAfterRestart()).toEqual({ status: "idle" });
  });

  test("is cleared by an app upgrade that bundles the pack", async () => {
    fixture.device.bundledVersion = 3;

    expect(await getStateAfterRestart()).toEqual({ status: "idle" });
  });
});

describe.each<[string, (state: UpdateState) => boolean]>([
  ["while checking", (state) => state.status === "checking"],
  ["before the first byte", (state) => state.status === "downloading"],
  [
    "during the download",
    (state) => state.status === "downloading" && state.progress.receivedBytes > 0,
  ],
  ["while verifying", (state) => state.status === "verifying"],
])("cancelling %s", (_description, shouldCancel) => {
  beforeEach(async () => {
    const { updater } = fixture;
    const unsubscribe = updater.subscribe(() => {
      if (shouldCancel(updater.getState())) updater.cancelUpdate();
    });
    await updater.checkForUpdate();
    unsubscribe();
  });

  test("returns to idle and leaves no file or failure", async () => {
    expect(fixture.updater.getState()).toEqual({ status: "idle" });
    expect(await fixture.files.listFileNames("content")).toEqual(["bundled-v2.db"]);
    expect(await getStateAfterRestart()).toEqual({ status: "idle" });
  });

  test("lets the next check install the pack", async () => {
    await fixture.updater.checkForUpdate();

    expect(await readPackLabel(fixture.library)).toBe("pack 3");
  });
});
