import { type Manifest, manifestSchema, resolveSecureUrl } from "@/src/domain/updates/manifest";
import type { HttpClient } from "@/src/platform/network/HttpClient";
import type { Network } from "@/src/platform/network/Network";

import { UpdateError } from "./UpdateError";

function requireSecureUrl(url: string, baseUrl?: string): string {
  const secureUrl = resolveSecureUrl(url, baseUrl);
  if (secureUrl === null) throw new UpdateError("insecureUrl");
  return secureUrl;
}

/** Returns the manifest with its pack URL made absolute. */
export async function fetchManifest(
  manifestUrl: string,
  signal: AbortSignal,
  { http, network }: { http: HttpClient; network: Network },
): Promise<Manifest> {
  const body = await http.getJson(requireSecureUrl(manifestUrl), signal).catch(async (error) => {
    throw new UpdateError((await network.isOnline()) ? "serverUnavailable" : "offline", error);
  });

  const result = manifestSchema.safeParse(body);
  if (!result.success) throw new UpdateError("invalidManifest", result.error);
  return { ...result.data, url: requireSecureUrl(result.data.url, manifestUrl) };
}
