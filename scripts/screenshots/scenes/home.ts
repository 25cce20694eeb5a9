import type { Scene } from "@/scripts/screenshots/Scene";

export const HOME_SCENES: Scene[] = [
  {
    name: "home",
    async run({ waitForText, captureScreen, scrollToEnd, pressControl }) {
      await waitForText("Start with the Jyutping Guide");
      await captureScreen("home-first-launch");
      await scrollToEnd();
      await captureScreen("home-library");
      await pressControl("Menu");
      await captureScreen("home-drawer");
    },
  },
  {
    name: "home-without-voice",
    scenario: { voice: "missing" },
    async run({ waitForText, captureScreen, pressControl }) {
      await waitForText("No Cantonese voice on this phone");
      await captureScreen("home-voice-banner");
      await pressControl("Show me how");
      await captureScreen("home-voice-help");
    },
  },
  {
    name: "home-startup-failure",
    scenario: { startup: "failing" },
    async run({ waitForText, captureScreen }) {
      await waitForText("Hoi Hau couldn’t start");
      await captureScreen("home-startup-failure");
    },
  },
];
