import type { ServerResponse } from "node:http";

import type { UpdateState } from "@/src/services/content/contentUpdater";
import { IDLE_TIMEOUT_MS } from "@/src/services/content/downloadPack";
import { readUserRecords } from "@/test/support/userDatabase";

import { installFakeTimers, launchApp, NOW, waitForProgress } from "./support/testDevice";
import { createUpdateFixture, type UpdateFixture } from "./support/testHost";
import { LABELLED_ITEM_ID, readPackLabel } from "./support/testPacks";

let fixture: UpdateFixture;

beforeEach(async () => {
  fixture = await createUpdateFixture();
});

function recordStates() {
  const states: UpdateState[] = [];
  fixture.updater.subscribe(() => states.push(fixture.updater.getState()));
  return states;
}

describe("a newer pack", () => {
  test("answers queries without a restart", async () => {
    expect(await readPackLabel(fixture.library)).toBe("pack 2");

    await fixture.updater.checkForUpdate();

    expect(await readPackLabel(fixture.library)).toBe("pack 3");
    expect(fixture.updater.getState()).toMatchObject({ status: "installed", pack: { version: 3 } });
  });

  test("stays active after a restart, with every user record", async () => {
    await fixture.updater.checkForUpdate();

    const { library, userDatabase } = await launchApp(fixture.device);
    expect(await readPackLabel(library)).toBe("pack 3");
    expect(await readUserRecords(userDatabase)).toEqual(fixture.userRecords);
  });

  test("becomes the only pack record", async () => {
    await fixture.updater.checkForUpdate();

    expect(await fixture.userDatabase.queryRows("SELECT * FROM content_pack")).toEqual([
      {
        version: 3,
        status: "installed",
        installed_at: NOW.toISOString(),
        item_count: fixture.library.getPackInfo().itemCount,
        failure_reason: null,
      },
    ]);
  });

  test("replaces the file of the previous download", async () => {
    await fixture.publishAndCheck(3);
    await fixture.publishAndCheck(4);

    expect(await fixture.files.listFileNames("content")).toEqual(["bundled-v2.db", "pack-4.db"]);
  });

  test("passes through each status and reports complete progress", async () => {
    const states = recordStates();
    const byteCount = fixture.packBytes.length;

    await fixture.updater.checkForUpdate();

    expect([...new Set(states.map((state) => state.status))]).toEqual([
      "checking",
      "downloading",
      "verifying",
      "installed",
    ]);
    expect(states).toContainEqual({
      status: "downloading",
      progress: { receivedBytes: byteCount, totalBytes: byteCount },
    });
  });

  test("fails no query that runs during the switch", async () => {
    const queries: Promise<unknown>[] = [];
    fixture.device.onChange = () => queries.push(readPackLabel(fixture.library));

    await fixture.updater.checkForUpdate();

    for (const label of await Promise.all(queries)) expect(label).toMatch(/^pack [23]$/);
    expect(queries).not.toHaveLength(0);
  });

  test("installs when Android wrongly reports the network as unreachable", async () => {
    fixture.device.isOnline = false;

    await fixture.updater.checkForUpdate();

    expect(fixture.updater.getState().status).toBe("installed");
  });

  test("is fetched from an absolute URL", async () => {
    const { host, packBytes, updater } = fixture;
    await host.publishPack(3, packBytes, { url: `${host.origin}/cdn/three.db` });

    await updater.checkForUpdate();

    expect(host.requestPaths).toEqual(["/content/manifest.json", "/cdn/three.db"]);
  });

  test("installs over a connection that is slow but never idle", async () => {
    const { host, packBytes, updater } = fixture;
    installFakeTimers();
    const pendingResponse = new Promise<ServerResponse>((resolve) => {
      host.handlers.pack = (_request, response) => resolve(response);
    });

    const completion = updater.checkForUpdate();
    const response = await pendingResponse;
    for (let byteCount = 1; byteCount <= 3; byteCount++) {
      response.write(packBytes.subarray(byteCount - 1, byteCount));
      await waitForProgress(updater, byteCount);
      jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    }
    response.end(packBytes.subarray(3));
    await completion;

    expect(updater.getState().status).toBe("installed");
  });
});

test("records of a removed item are kept, and match again when the item returns", async () => {
  const { library, userDatabase, userRecords } = fixture;

  await fixture.publishAndCheck(
    3,
    `DELETE FROM content_item WHERE id = '${LABELLED_ITEM_ID}';
     UPDATE pack_info SET item_count = item_count - 1`,
  );
  expect(await library.items.getItem(LABELLED_ITEM_ID)).toBeNull();
  await fixture.publishAndCheck(4);

  expect(await library.items.getItem(LABELLED_ITEM_ID)).not.toBeNull();
  expect(await readUserRecords(userDatabase)).toEqual(userRecords);
});

test.each([1, 2])(
  "manifest version %d downloads nothing when pack 2 is active",
  async (version) => {
    await fixture.publishAndCheck(version);

    expect(fixture.updater.getState()).toEqual({ status: "upToDate" });
    expect(fixture.host.requestPaths).toEqual(["/content/manifest.json"]);
    expect(await readPackLabel(fixture.library)).toBe("pack 2");
    expect(await readUserRecords(fixture.userDatabase)).toEqual(fixture.userRecords);
  },
);

test("a double tap makes one manifest request and one download", async () => {
  await Promise.all([fixture.updater.checkForUpdate(), fixture.updater.checkForUpdate()]);

  expect(fixture.host.requestPaths).toEqual(["/content/manifest.json", "/content/pack-3.db"]);
  expect(fixture.updater.getState().status).toBe("installed");
  expect(await readUserRecords(fixture.userDatabase)).toEqual(fixture.userRecords);
});

test("the manifest request bypasses caches", async () => {
  const handleManifest = jest.spyOn(fixture.host.handlers, "manifest");

  await fixture.updater.checkForUpdate();

  expect(handleManifest.mock.calls[0][0].headers["cache-control"]).toBe("no-cache");
});

test.each([null, ""])("manifest URL %p leaves the updater unconfigured", async (manifestUrl) => {
  const { updater } = await launchApp({ ...fixture.device, manifestUrl });

  await updater.checkForUpdate();

  expect(updater.getState()).toEqual({ status: "unconfigured" });
});

test("an unsubscribed listener is not called", async () => {
  const listener = jest.fn();
  const unsubscribe = fixture.updater.subscribe(listener);

  unsubscribe();
  await fixture.updater.checkForUpdate();

  expect(listener).not.toHaveBeenCalled();
});
