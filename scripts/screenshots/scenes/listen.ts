import type { Scene } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";

const FIELD_LABEL = "Text to read";
const MIXED_TEXT = `听日3:30喺銀行等，OK？搭𨋢上嚟啦😀

🎉🎉👨‍👩‍👧
https://example.com/restaurants/menu-for-the-whole-family?language=zh-HK&table=12
医护人员 say "thank you"`;

export const LISTEN_SCENES: Scene[] = [
  {
    name: "listen-editor",
    async run({ pressControl, typeText, waitForText, openKeyboard, captureScreen }) {
      await pressControl("Listen");
      await captureScreen("listen-empty");
      await pressControl("Paste");
      await waitForText("Nothing to paste");
      await captureScreen("listen-empty-clipboard");
      await pressControl("Example");
      await captureScreen("listen-example");
      await pressControl("Clear");
      await pressControl("Read aloud");
      await captureScreen("listen-cleared");
      await openKeyboard();
      await typeText(FIELD_LABEL, "今日天氣好好，我哋去行山啦。".repeat(80));
      await captureScreen("listen-truncated-above-keyboard");
    },
  },
  {
    name: "listen-reader",
    async run(driver) {
      const { page, pressControl, typeText, waitForText, captureScreen } = driver;
      await pressControl("Listen");
      await typeText(FIELD_LABEL, MIXED_TEXT);
      await driver.changeScenario({ contentDatabase: "stalled" });
      await pressControl("Read aloud");
      await captureStalledRead(driver, "contentDatabase", "listen-reader");
      await pressControl("Play line 1");
      await captureScreen("listen-reader");
      await page.getByTestId("word-听日").click();
      await waitForText(/^Characters$/);
      await captureScreen("listen-word");
    },
  },
  {
    name: "listen-failure",
    scenario: { dictionary: "failing", voice: "missing" },
    async run({ pressControl, waitForText, captureScreen }) {
      await pressControl("Listen");
      await pressControl("Example");
      await captureScreen("listen-no-voice");
      await pressControl("Read with Jyutping");
      await waitForText("The dictionary didn’t open");
      await captureScreen("listen-failure");
    },
  },
];
