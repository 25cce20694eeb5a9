export const UPDATE_SERVER_HOST = "127.0.0.1";
export const UPDATE_SERVER_PORT = 8790;

export const UPDATE_SCENARIOS = ["valid", "corrupted", "current"] as const;
export type UpdateScenario = (typeof UPDATE_SCENARIOS)[number];

export function getManifestUrl(scenario: UpdateScenario): string {
  return `http://${UPDATE_SERVER_HOST}:${UPDATE_SERVER_PORT}/${scenario}/manifest.json`;
}
