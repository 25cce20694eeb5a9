export const SPOKEN_READINGS: Partial<Record<string, string>> = {};
