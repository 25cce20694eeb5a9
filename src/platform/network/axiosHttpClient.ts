import axios from "axios";

import type { HttpClient } from "./HttpClient";

/** React Native sets no default timeout on Android. */
export const REQUEST_TIMEOUT_MS = 15_000;

export function createAxiosHttpClient(): HttpClient {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    headers: { "Cache-Control": "no-cache" },
  });

  return {
    getJson: async (url, signal) => (await client.get<unknown>(url, { signal })).data,
  };
}
