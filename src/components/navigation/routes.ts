import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { Category, Expression, ItemFilter } from "@/src/domain/content/types";
import type { Tone } from "@/src/domain/jyutping/tones";
import type { LessonStep } from "@/src/domain/progress/learningPath";

export type TabParamList = {
  Home: undefined;
  Practice: undefined;
  Search: undefined;
  Listen: undefined;
  Favorites: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
};

type LinePracticeParams = { lines: ReaderLine[]; initialIndex: number; category?: Category };

export type RootStackParamList = {
  Main: NavigatorScreenParams<DrawerParamList>;
  Guide: undefined;
  CategoryList: { category: Category } | { step: LessonStep };
  /** `filter` selects the items that Previous and Next step through; by default, the category. */
  ItemDetail: { itemId: string; segmentIndex?: number; filter?: ItemFilter };
  TextReader: { text: string };
  ShowLarge: { line: ReaderLine; category?: Category };
  SpeakingPractice: LinePracticeParams;
  RecordAndCompare: LinePracticeParams;
  DialoguePicker: undefined;
  RolePlay: { itemId: string };
  /** Coaches a one-syllable `word`, or drills `tones`. Without either, offers the drills. */
  ToneCoach: { word: Expression } | { tones: readonly Tone[] } | undefined;
  VoiceSetup: undefined;
  TonePractice: undefined;
  EarTraining: undefined;
  Review: undefined;
  /** Without `wordIds`, reviews the words that are due. */
  ReviewSession: { wordIds: string[] } | undefined;
  SavedWords: undefined;
  History: undefined;
  Settings: undefined;
  Backup: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
