import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { createUpdateServer } from "@/dev/update-server/createUpdateServer";
import { UPDATE_SERVER_HOST, UPDATE_SERVER_PORT } from "@/dev/update-server/scenarios";
import { ARTIFACTS_DIRECTORY, CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";

const EXPORT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "preview");
const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};
/** Long enough to capture the download in both colour schemes. */
const DOWNLOAD_DURATION_MS = 6000;

/** Exports the dev entry, serves it and its updates on loopback until exit, and returns its origin. */
export async function servePreview(): Promise<string> {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY, "dev"],
    { stdio: "inherit" },
  );

  const updateServer = createUpdateServer({
    readBuiltPack: () => readFile(CONTENT_DATABASE_PATH),
    downloadDurationMs: DOWNLOAD_DURATION_MS,
  });
  await once(updateServer.listen(UPDATE_SERVER_PORT, UPDATE_SERVER_HOST).unref(), "listening");

  const fileServer = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const filePath = path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    readFile(filePath).then(
      (bytes) => response.writeHead(200, { "Content-Type": contentType }).end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await once(fileServer.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;
}
