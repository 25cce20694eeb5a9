import { createUpdateServer } from "@/dev/update-server/createUpdateServer";
import { createTestDevice, launchApp } from "@/test/updater/support/testDevice";
import { listenOnLoopback } from "@/test/updater/support/testHost";
import { buildTestPack } from "@/test/updater/support/testPacks";

function startServer(readBuiltPack = () => buildTestPack(2)) {
  return listenOnLoopback(createUpdateServer({ readBuiltPack, downloadDurationMs: 0 }));
}

test.each([
  [["valid"], { status: "installed", pack: { version: 3 } }],
  [["corrupted"], { status: "failed", reason: "hashMismatch" }],
  [["current"], { status: "upToDate" }],
  [["valid", "corrupted"], { status: "failed", reason: "hashMismatch" }],
  [["corrupted", "valid"], { status: "installed", pack: { version: 3 } }],
])("checking the scenarios %j ends in %j", async (scenarios, expectedState) => {
  const origin = await startServer();
  const device = createTestDevice();
  let state;

  for (const scenario of scenarios) {
    device.manifestUrl = `${origin}/${scenario}/manifest.json`;
    const { updater } = await launchApp(device);
    await updater.checkForUpdate();
    state = updater.getState();
  }

  expect(state).toMatchObject(expectedState);
});

test("the CORS preflight allows the manifest request's Cache-Control header", async () => {
  const response = await fetch(`${await startServer()}/valid/manifest.json`, { method: "OPTIONS" });

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(response.headers.get("Access-Control-Allow-Headers")).toBe("Cache-Control");
});

test.each(["/", "/other/manifest.json", "/valid/pack-9.db"])("%s returns 404", async (path) => {
  expect((await fetch(`${await startServer()}${path}`)).status).toBe(404);
});

test("an unreadable content database returns 500 with the cause", async () => {
  const origin = await startServer(() => Promise.reject(new Error("content.db is missing")));

  const response = await fetch(`${origin}/valid/manifest.json`);

  expect(response.status).toBe(500);
  expect(await response.text()).toContain("content.db is missing");
});
