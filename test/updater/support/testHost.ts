import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createBackupRepository } from "@/src/storage/backupRepository";
import { insertFavorite } from "@/test/support/insertRecords";
import { BACKUP_FIXTURE, readUserRecords } from "@/test/support/userDatabase";

import { computeNodeSha256, createTestDevice, launchApp } from "./testDevice";
import { buildTestPack, LABELLED_ITEM_ID } from "./testPacks";

export type UpdateFixture = Awaited<ReturnType<typeof createUpdateFixture>>;

const runningServers: Server[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) server.close().closeAllConnections();
});

/** Listens on a free loopback port until the test ends, and returns the origin. */
export async function listenOnLoopback(server: Server) {
  runningServers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function respondWithBody(body: string | Uint8Array): RequestListener {
  return (_request, response) => response.end(body);
}

export function respondWithStatus(statusCode: number): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end();
}

async function startTestHost() {
  const handlers = { manifest: respondWithStatus(404), pack: respondWithStatus(404) };
  const requestPaths: (string | undefined)[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    handlers[request.url?.endsWith(".json") ? "manifest" : "pack"](request, response);
  });
  const origin = await listenOnLoopback(server);

  /** Serves `packBytes` with a manifest that holds their hash. */
  async function publishPack(version: number, packBytes: Uint8Array, manifestFields = {}) {
    const sha256 = await computeNodeSha256(packBytes);
    const manifest = { version, url: `pack-${version}.db`, sha256, ...manifestFields };
    handlers.manifest = respondWithBody(JSON.stringify(manifest));
    handlers.pack = respondWithBody(packBytes);
  }

  return { origin, handlers, requestPaths, publishPack };
}

/** A running app with pack 2 and a record in each user table, and a host that offers pack 3. */
export async function createUpdateFixture() {
  const host = await startTestHost();
  const packBytes = await buildTestPack(3);
  await host.publishPack(3, packBytes);

  const device = createTestDevice({ manifestUrl: `${host.origin}/content/manifest.json` });
  const app = await launchApp(device);
  await createBackupRepository(app.userDatabase).mergeUserData(JSON.parse(BACKUP_FIXTURE));
  await insertFavorite(app.userDatabase, LABELLED_ITEM_ID);
  const userRecords = await readUserRecords(app.userDatabase);

  async function publishAndCheck(version: number, sql?: string) {
    await host.publishPack(version, await buildTestPack(version, sql));
    await app.updater.checkForUpdate();
  }

  return { ...app, host, device, packBytes, userRecords, publishAndCheck };
}
