import type { AboutEntryProps } from "./AboutEntry";
import { BUNDLED_CREDITS, REFERENCE_CREDITS } from "./credits";

const PRIVACY_ENTRIES: AboutEntryProps[] = [
  {
    title: "No account, ads or analytics",
    description:
      "Your progress, notes and recordings are kept on your phone. Hoi Hau never uploads them, though your phone’s own backup may include them.",
  },
  {
    title: "Speech is handled by your phone",
    description:
      "Its speech recogniser may send what you say to Apple, Google or your phone’s maker when it can’t recognise Cantonese offline. A network voice may likewise send the text that it reads aloud.",
  },
  {
    title: "Online only when you ask",
    description:
      "The only request that Hoi Hau makes is “Check for updates”, which looks for new lessons and downloads them. It sends none of your data.",
  },
];

const LESSON_ENTRIES: AboutEntryProps[] = [
  {
    title: "Written by an AI model",
    description:
      "An AI model wrote the lessons, translations and explanations. Traditional texts, such as the Three Character Classic, are in the public domain.",
  },
  {
    title: "Compared with public word lists",
    description: "The Jyutping readings were compared with words.hk and rime-cantonese.",
  },
  {
    title: "Not reviewed by a native speaker",
    description:
      "Some wording may be wrong or unnatural, and slang dates quickly. If a Cantonese speaker tells you otherwise, trust them.",
  },
];

export const ABOUT_SECTIONS = [
  { title: "Privacy", entries: PRIVACY_ENTRIES },
  { title: "How the lessons were made", entries: LESSON_ENTRIES },
  { title: "Credits and licences", entries: BUNDLED_CREDITS },
  { title: "With thanks to", entries: REFERENCE_CREDITS },
];
