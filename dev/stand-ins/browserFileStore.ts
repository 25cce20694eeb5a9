import type { DownloadOptions, FileStore } from "@/src/platform/files/FileStore";

const CACHE_NAME = "hoi-hau-files";

async function readBody(
  response: Response,
  onProgress: DownloadOptions["onProgress"],
): Promise<Blob> {
  const contentLength = response.headers.get("Content-Length");
  const totalBytes = contentLength === null ? null : Number(contentLength);
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress({ receivedBytes, totalBytes });
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(progressStream)).blob();
}

async function findBlob(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(`/${path}`))?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`File "${path}" does not exist.`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${path}`);
}

/** Stores each file as a Cache API entry, so that files survive a reload. */
export function createBrowserFileStore(): FileStore {
  return {
    deleteFile,

    getFileSize: async (path) => (await findBlob(path))?.size ?? null,

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async listFileNames(directory) {
      const cache = await caches.open(CACHE_NAME);
      const prefix = `/${directory}/`;
      return (await cache.keys())
        .map((request) => decodeURIComponent(new URL(request.url).pathname))
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length))
        .filter((fileName) => !fileName.includes("/"));
    },

    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),

    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),

    async moveFile(sourcePath, destinationPath) {
      if (await findBlob(destinationPath)) {
        throw new Error(`File "${destinationPath}" already exists.`);
      }
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await deleteFile(sourcePath);
    },

    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
      await writeBlob(path, await readBody(response, onProgress));
    },
  };
}
