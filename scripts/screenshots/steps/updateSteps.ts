import type { Page } from "playwright-core";

type ResumeUpdate = () => Promise<unknown>;

/**
 * Holds the next download halfway until the returned function is called. `headers` replaces those
 * of the response.
 */
export async function suspendDownload(
  page: Page,
  headers?: Record<string, string>,
): Promise<ResumeUpdate> {
  await page.evaluate((replacementHeaders) => {
    const originalFetch = window.fetch;
    const resumption = new Promise((resolve) =>
      window.addEventListener("resume-download", resolve),
    );
    window.fetch = async (...parameters: Parameters<typeof fetch>) => {
      window.fetch = originalFetch;
      const response = await fetch(...parameters);
      const bytes = new Uint8Array(await response.arrayBuffer());
      const body = new ReadableStream({
        start(controller) {
          controller.enqueue(bytes.subarray(0, bytes.length / 2));
          // Each empty chunk is a progress event, which resets the updater's idle timeout.
          const timer = setInterval(() => controller.enqueue(new Uint8Array()), 1000);
          void resumption.then(() => {
            clearInterval(timer);
            controller.enqueue(bytes.subarray(bytes.length / 2));
            controller.close();
          });
        },
      });
      return new Response(body, { headers: replacementHeaders ?? response.headers });
    };
  }, headers);
  return () => page.evaluate(() => window.dispatchEvent(new Event("resume-download")));
}

/** Holds the update in its verifying state until the returned function is called. */
export async function suspendHashing(page: Page): Promise<ResumeUpdate> {
  await page.evaluate(() => {
    const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
    const resumption = new Promise((resolve) => window.addEventListener("resume-hashing", resolve));
    crypto.subtle.digest = (...parameters) => resumption.then(() => computeDigest(...parameters));
  });
  return () => page.evaluate(() => window.dispatchEvent(new Event("resume-hashing")));
}
