import { z } from "zod";

/** Hashing holds the whole pack in memory. */
export const MAX_PACK_BYTES = 50_000_000;

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Unknown fields are ignored, so that a later manifest can add some. */
export const manifestSchema = z.object({
  version: z.number().int().positive().safe(),
  url: z.string().trim().min(1),
  sha256: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Resolves `url` against `baseUrl`. Returns null unless the result is HTTPS, or HTTP on loopback. */
export function resolveSecureUrl(url: string, baseUrl?: string): string | null {
  try {
    const { protocol, hostname, href } = new URL(url, baseUrl);
    const isLoopback = protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname);
    return protocol === "https:" || isLoopback ? href : null;
  } catch {
    return null;
  }
}
