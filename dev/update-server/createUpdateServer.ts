import { createServer, type Server, type ServerResponse } from "node:http";
import { setTimeout as delay } from "node:timers/promises";

import { createManifest, MANIFEST_FILE_NAME } from "@/scripts/content/release/createManifest";
import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { Manifest } from "@/src/domain/updates/manifest";

import { UPDATE_SCENARIOS, type UpdateScenario } from "./scenarios";

type UpdateServerOptions = {
  /** Called for each request, so that rebuilt content is served without a restart. */
  readBuiltPack(): Promise<Uint8Array>;
  downloadDurationMs: number;
};

/** "corrupted" is the highest, so that it still triggers a download after "valid" is installed. */
const VERSION_INCREMENTS: Record<UpdateScenario, number> = { current: 0, valid: 1, corrupted: 2 };
const CHUNK_COUNT = 30;

async function createRelease(
  builtPack: Uint8Array,
  scenario: UpdateScenario,
): Promise<{ manifest: Manifest; packBytes: Uint8Array }> {
  const database = await loadSqlJsDatabase(builtPack);
  database.run("UPDATE pack_info SET version = version + ?", [VERSION_INCREMENTS[scenario]]);
  const packBytes = database.export();
  database.close();

  const manifest = await createManifest(packBytes);
  if (scenario === "corrupted") packBytes[packBytes.length - 1] ^= 0xff;
  return { manifest, packBytes };
}

async function sendThrottled(
  response: ServerResponse,
  bytes: Uint8Array,
  durationMs: number,
): Promise<void> {
  response.writeHead(200, {
    "Content-Type": "application/vnd.sqlite3",
    "Content-Length": bytes.length,
  });
  const chunkSize = Math.ceil(bytes.length / CHUNK_COUNT);
  for (let offset = 0; offset < bytes.length && !response.destroyed; offset += chunkSize) {
    await delay(durationMs / CHUNK_COUNT);
    response.write(bytes.subarray(offset, offset + chunkSize));
  }
  response.end();
}

/** Resolves with false if `requestPath` names no file. */
async function serveFile(
  requestPath: string,
  response: ServerResponse,
  { readBuiltPack, downloadDurationMs }: UpdateServerOptions,
): Promise<boolean> {
  const [, scenarioName, fileName] = requestPath.split(/[/?]/);
  const scenario = UPDATE_SCENARIOS.find((name) => name === scenarioName);
  if (!scenario) return false;

  const { manifest, packBytes } = await createRelease(await readBuiltPack(), scenario);
  if (fileName === MANIFEST_FILE_NAME) {
    response.writeHead(200, { "Content-Type": "application/json" }).end(JSON.stringify(manifest));
  } else if (fileName === manifest.url) {
    await sendThrottled(response, packBytes, downloadDurationMs);
  }
  return response.headersSent;
}

/** Serves `/<scenario>/manifest.json` and the pack that it names. */
export function createUpdateServer(options: UpdateServerOptions): Server {
  return createServer(async (request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "Cache-Control");
    response.setHeader("Cache-Control", "no-store");
    if (request.method === "OPTIONS") {
      response.writeHead(204).end();
      return;
    }

    try {
      const isServed = await serveFile(request.url ?? "", response, options);
      if (!isServed) response.writeHead(404).end();
    } catch (error) {
      response.writeHead(500, { "Content-Type": "text/plain" }).end(String(error));
    }
  });
}
