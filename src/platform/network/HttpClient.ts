export type HttpClient = {
  /**
   * Fetches `url`, bypassing caches. Resolves with the parsed body, or with its text if it is not
   * JSON. Rejects on abort, on a timeout and on a non-2xx status.
   */
  getJson(url: string, signal: AbortSignal): Promise<unknown>;
};
