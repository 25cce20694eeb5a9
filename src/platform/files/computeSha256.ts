import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/** Returns the digest as 64 lower-case hexadecimal digits. */
export async function computeSha256(bytes: Uint8Array): Promise<string> {
  // The cast only rules out SharedArrayBuffer, which Hermes lacks.
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
