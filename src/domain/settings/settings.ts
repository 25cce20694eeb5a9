import { z } from "zod";

import { voiceProfileSchema } from "@/src/domain/pitch/voiceProfile";

export const SPEECH_RATES = [0.75, 1, 1.25] as const;
export type SpeechRate = (typeof SPEECH_RATES)[number];

export const MIN_TEXT_SCALE = 0.85;
export const MAX_TEXT_SCALE = 1.5;

/** A missing or invalid value falls back to its default without affecting the others. */
export const settingsSchema = z.object({
  romanizationMode: z.enum(["always", "onTap", "hidden"]).catch("always"),
  /** The mode that the reader's Jyutping toggle switches back to. */
  lastVisibleRomanizationMode: z.enum(["always", "onTap"]).catch("always"),
  showsEnglish: z.boolean().catch(true),
  pausesAfterLine: z.boolean().catch(false),
  reviewPrompt: z.enum(["sound", "characters", "english"]).catch("sound"),
  speechRate: z.custom<SpeechRate>((value) => SPEECH_RATES.includes(value)).catch(1),
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).catch(1),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  /** Null until the Tone Coach set-up has been completed. */
  voiceProfile: voiceProfileSchema.nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RomanizationMode = Settings["romanizationMode"];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function getRomanizationModeChanges(mode: RomanizationMode): Partial<Settings> {
  return mode === "hidden"
    ? { romanizationMode: mode }
    : { romanizationMode: mode, lastVisibleRomanizationMode: mode };
}

export function getJyutpingToggleChanges(settings: Settings): Partial<Settings> {
  return settings.romanizationMode === "hidden"
    ? { romanizationMode: settings.lastVisibleRomanizationMode }
    : { romanizationMode: "hidden", lastVisibleRomanizationMode: settings.romanizationMode };
}
