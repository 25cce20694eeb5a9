import fc from "fast-check";

import { manifestSchema, resolveSecureUrl } from "@/src/domain/updates/manifest";

const MANIFEST = { version: 3, url: "pack-3.db", sha256: "ab".repeat(32) };
const MANIFEST_URL = "https://host.example/content/manifest.json";

describe("manifestSchema", () => {
  test("accepts a pasted upper-case hash", () => {
    const input = { ...MANIFEST, sha256: ` ${"AB".repeat(32)}\n` };

    expect(manifestSchema.parse(input)).toEqual(MANIFEST);
  });

  test("ignores unknown fields", () => {
    expect(manifestSchema.parse({ ...MANIFEST, notes: "New dialogues" })).toEqual(MANIFEST);
  });

  test.each([
    { version: "3" },
    { version: 0 },
    { version: 2.5 },
    { version: 1e21 },
    { url: " " },
    { sha256: "ab" },
    { sha256: "g".repeat(64) },
    { sha256: null },
  ])("rejects %j", (fields) => {
    expect(manifestSchema.safeParse({ ...MANIFEST, ...fields }).success).toBe(false);
  });

  test("rejects arbitrary JSON without throwing", () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(manifestSchema.safeParse(value).success).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe("resolveSecureUrl", () => {
  test.each([
    ["pack-3.db", "https://host.example/content/pack-3.db"],
    ["../pack-3.db", "https://host.example/pack-3.db"],
    ["//cdn.example/pack 3.db", "https://cdn.example/pack%203.db"],
    [" HTTPS://CDN.example/pack-3.db ", "https://cdn.example/pack-3.db"],
    ["http://localhost:8790/pack-3.db", "http://localhost:8790/pack-3.db"],
    ["http://[::1]/pack-3.db", "http://[::1]/pack-3.db"],
  ])("resolves %j to %s", (url, expectedUrl) => {
    expect(resolveSecureUrl(url, MANIFEST_URL)).toBe(expectedUrl);
  });

  test.each([
    "http://host.example/pack-3.db",
    "http://localhost.host.example/pack-3.db",
    "http://localhost@host.example/pack-3.db",
    "file:///pack-3.db",
    "https://",
  ])("refuses %s", (url) => {
    expect(resolveSecureUrl(url, MANIFEST_URL)).toBeNull();
  });

  test("refuses a manifest URL without a scheme", () => {
    expect(resolveSecureUrl("host.example/manifest.json")).toBeNull();
  });
});
