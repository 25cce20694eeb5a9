import type { Scene } from "@/scripts/screenshots/Scene";

import { GUIDE_SCENES } from "./guide";
import { HOME_SCENES } from "./home";
import { LESSON_SCENES } from "./lessons";

export const SCENES: Scene[] = [...GUIDE_SCENES, ...HOME_SCENES, ...LESSON_SCENES];
