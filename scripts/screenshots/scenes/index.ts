import type { Scene } from "@/scripts/screenshots/Scene";

import { ABOUT_SCENES } from "./about";
import { BACKUP_SCENES } from "./backup";
import { FAVORITES_SCENES } from "./favorites";
import { GUIDE_SCENES } from "./guide";
import { HISTORY_SCENES } from "./history";
import { HOME_SCENES } from "./home";
import { LESSON_SCENES } from "./lessons";
import { LISTEN_SCENES } from "./listen";
import { RECORD_AND_COMPARE_SCENES } from "./recordAndCompare";
import { REVIEW_SCENES } from "./review";
import { ROLE_PLAY_SCENES } from "./rolePlay";
import { SEARCH_SCENES } from "./search";
import { SETTINGS_SCENES } from "./settings";
import { SPEAKING_SCENES } from "./speaking";
import { TONE_COACH_SCENES } from "./toneCoach";
import { TONE_PRACTICE_SCENES } from "./tonePractice";
import { WORD_SHEET_SCENES } from "./wordSheet";

export const SCENES: Scene[] = [
  ...BACKUP_SCENES,
  ...GUIDE_SCENES,
  ...HOME_SCENES,
  ...LESSON_SCENES,
  ...REVIEW_SCENES,
  ...LISTEN_SCENES,
  ...SEARCH_SCENES,
  ...TONE_COACH_SCENES,
  ...RECORD_AND_COMPARE_SCENES,
  ...WORD_SHEET_SCENES,
  ...ROLE_PLAY_SCENES,
  ...SPEAKING_SCENES,
  ...TONE_PRACTICE_SCENES,
  ...FAVORITES_SCENES,
  ...HISTORY_SCENES,
  ...SETTINGS_SCENES,
  ...ABOUT_SCENES,
];
