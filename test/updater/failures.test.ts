import { MAX_PACK_BYTES } from "@/src/domain/updates/manifest";
import {
  describeUpdateFailure,
  type UpdateFailureReason,
} from "@/src/domain/updates/updateFailure";
import { REQUEST_TIMEOUT_MS } from "@/src/platform/network/axiosHttpClient";
import { IDLE_TIMEOUT_MS } from "@/src/services/content/downloadPack";
import { readUserRecords } from "@/test/support/userDatabase";

import { installFakeTimers, launchApp, waitForProgress } from "./support/testDevice";
import {
  createUpdateFixture,
  respondWithBody,
  respondWithStatus,
  type UpdateFixture,
} from "./support/testHost";
import { buildTestPack, corruptItemPage, readPackLabel } from "./support/testPacks";

type ExpectedFailure = { reason: UpdateFailureReason; message: RegExp; canRetry: boolean };

const OFFLINE: ExpectedFailure = {
  reason: "offline",
  message: /need the internet/,
  canRetry: true,
};
const SERVER_UNAVAILABLE: ExpectedFailure = {
  reason: "serverUnavailable",
  message: /Couldn’t check/,
  canRetry: true,
};
const INVALID_MANIFEST: ExpectedFailure = {
  reason: "invalidManifest",
  message: /sign in/,
  canRetry: true,
};
const INSECURE_URL: ExpectedFailure = { reason: "insecureUrl", message: /secure/, canRetry: false };
const DOWNLOAD_FAILED: ExpectedFailure = {
  reason: "downloadFailed",
  message: /didn’t finish/,
  canRetry: true,
};
const TOO_LARGE: ExpectedFailure = {
  reason: "packTooLarge",
  message: /too large/,
  canRetry: false,
};
const HASH_MISMATCH: ExpectedFailure = {
  reason: "hashMismatch",
  message: /damaged/,
  canRetry: true,
};
const INVALID_PACK: ExpectedFailure = { reason: "invalidPack", message: /fault/, canRetry: false };
const UNSUPPORTED_SCHEMA: ExpectedFailure = {
  reason: "unsupportedSchema",
  message: /Update the app/,
  canRetry: false,
};
const STORAGE_FAILED: ExpectedFailure = {
  reason: "storageFailed",
  message: /Free up/,
  canRetry: true,
};

const PORTAL_PAGE = "<!doctype html><title>Hotel Wi-Fi</title><form>Sign in</form>";

let fixture: UpdateFixture;

beforeEach(async () => {
  fixture = await createUpdateFixture();
});

/** Asserts the status, the old pack and the user records, both now and after a restart. */
async function expectFailure({ reason, message, canRetry }: ExpectedFailure) {
  expect(describeUpdateFailure(reason)).toEqual({
    message: expect.stringMatching(message),
    canRetry,
  });
  expect(await fixture.files.listFileNames("content")).toEqual(["bundled-v2.db"]);

  for (const app of [fixture, await launchApp(fixture.device)]) {
    expect(app.updater.getState()).toEqual({ status: "failed", reason });
    expect(app.library.getPackInfo().version).toBe(2);
    expect(await readPackLabel(app.library)).toBe("pack 2");
    expect(await app.packRecords.getActivePack()).toMatchObject({ version: 2, status: "bundled" });
    expect(await readUserRecords(app.userDatabase)).toEqual(fixture.userRecords);
  }
}

async function expectUpdateToFail(expectedFailure: ExpectedFailure) {
  await fixture.updater.checkForUpdate();
  await expectFailure(expectedFailure);
}

describe("the old pack and every user record survive a manifest request that", () => {
  test.each([404, 500])("returns status %d", async (statusCode) => {
    fixture.host.handlers.manifest = respondWithStatus(statusCode);

    await expectUpdateToFail(SERVER_UNAVAILABLE);
  });

  test("returns a captive portal's HTML", async () => {
    fixture.host.handlers.manifest = respondWithBody(PORTAL_PAGE);

    await expectUpdateToFail(INVALID_MANIFEST);
  });

  test("fails while the phone is offline", async () => {
    fixture.device.isOnline = false;
    fixture.host.handlers.manifest = (request) => request.socket.destroy();

    await expectUpdateToFail(OFFLINE);
  });

  test("stalls", async () => {
    installFakeTimers();
    fixture.host.handlers.manifest = () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expectUpdateToFail(SERVER_UNAVAILABLE);
  });

  test("names a pack URL that is not HTTPS", async () => {
    const url = `${fixture.host.origin.replace("http", "ftp")}/pack-3.db`;
    await fixture.host.publishPack(3, fixture.packBytes, { url });

    await expectUpdateToFail(INSECURE_URL);
  });
});

describe("the old pack and every user record survive a download that", () => {
  test.each([404, 500])("returns status %d", async (statusCode) => {
    fixture.host.handlers.pack = respondWithStatus(statusCode);

    await expectUpdateToFail(DOWNLOAD_FAILED);
  });

  test("does not match the hash", async () => {
    fixture.host.handlers.pack = respondWithBody(await corruptItemPage(fixture.packBytes));

    await expectUpdateToFail(HASH_MISMATCH);
  });

  test("has an empty body", async () => {
    fixture.host.handlers.pack = respondWithBody("");

    await expectUpdateToFail(HASH_MISMATCH);
  });

  test("ends before its Content-Length", async () => {
    fixture.host.handlers.pack = (_request, response) => {
      response.writeHead(200, { "Content-Length": fixture.packBytes.length });
      response.write(fixture.packBytes.subarray(0, 5000), () => response.destroy());
    };

    await expectUpdateToFail(DOWNLOAD_FAILED);
  });

  test("is truncated on the host", async () => {
    fixture.host.handlers.pack = respondWithBody(fixture.packBytes.subarray(0, 5000));

    await expectUpdateToFail(HASH_MISMATCH);
  });

  test("stalls before its headers", async () => {
    installFakeTimers();
    fixture.host.handlers.pack = () => jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    await expectUpdateToFail(DOWNLOAD_FAILED);
  });

  test("stalls in its body", async () => {
    installFakeTimers();
    fixture.host.handlers.pack = (_request, response) => response.write("SQLite");
    void waitForProgress(fixture.updater).then(() => jest.advanceTimersByTime(IDLE_TIMEOUT_MS));

    await expectUpdateToFail(DOWNLOAD_FAILED);
  });

  test("declares more than 50 MB", async () => {
    fixture.host.handlers.pack = (_request, response) =>
      response.writeHead(200, { "Content-Length": MAX_PACK_BYTES + 1 }).write("SQLite");

    await expectUpdateToFail(TOO_LARGE);
  });

  test("exceeds 50 MB without declaring a length", async () => {
    fixture.host.handlers.pack = (_request, response) =>
      response.write(Buffer.alloc(MAX_PACK_BYTES + 1));

    await expectUpdateToFail(TOO_LARGE);
  });

  test("fills the disk", async () => {
    fixture.device.freeBytes = 5000;

    await expectUpdateToFail(STORAGE_FAILED);
  });

  test("leaves no space to commit the switch", async () => {
    fixture.device.onChange = (change) => {
      if (change === "move to content/pack-3.db") fixture.device.freeBytes = 0;
    };

    await expectUpdateToFail(STORAGE_FAILED);
  });
});

describe("the old pack and every user record survive a correct hash on", () => {
  test.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
    ["a file that is not SQLite", () => Buffer.from(PORTAL_PAGE)],
    ["an empty file", () => new Uint8Array()],
    ["a pack without its last byte", () => fixture.packBytes.subarray(0, -1)],
    ["a pack with a damaged page", () => corruptItemPage(fixture.packBytes)],
    ["a database without pack_info", () => buildTestPack(3, "DROP TABLE pack_info")],
    ["a pack that lacks a table", () => buildTestPack(3, "DROP TABLE segment")],
    ["a pack that lacks a column", () => buildTestPack(3, "ALTER TABLE content_item DROP note")],
    [
      "a pack that lacks a declared item",
      () => buildTestPack(3, "UPDATE pack_info SET item_count = item_count + 1"),
    ],
    [
      "a pack without items",
      () => buildTestPack(3, "DELETE FROM content_item; UPDATE pack_info SET item_count = 0"),
    ],
    ["a pack whose version differs from the manifest's", () => buildTestPack(1)],
    ["a pack with an obsolete schema version", () => buildTestPack(3, "PRAGMA user_version = 0")],
  ])("%s", async (_description, createBytes) => {
    await fixture.host.publishPack(3, await createBytes());

    await expectUpdateToFail(INVALID_PACK);
  });

  test("a pack with an unknown schema version", async () => {
    await fixture.host.publishPack(3, await buildTestPack(3, "PRAGMA user_version = 999"));

    await expectUpdateToFail(UNSUPPORTED_SCHEMA);
  });
});
