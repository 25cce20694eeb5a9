import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AboutScreen } from "@/src/components/about/AboutScreen";
import { BackupScreen } from "@/src/components/backup/BackupScreen";
import { CategoryListScreen } from "@/src/components/category-list/CategoryListScreen";
import { HistoryScreen } from "@/src/components/history/HistoryScreen";
import { ItemDetailScreen } from "@/src/components/item-detail/ItemDetailScreen";
import { TextReaderScreen } from "@/src/components/listen/TextReaderScreen";
import type { RootStackParamList } from "@/src/components/navigation/routes";
import { ShowLargeScreen } from "@/src/components/reader/ShowLargeScreen";
import { RecordAndCompareScreen } from "@/src/components/record-and-compare/RecordAndCompareScreen";
import { ReviewScreen } from "@/src/components/review/ReviewScreen";
import { ReviewSessionScreen } from "@/src/components/review/ReviewSessionScreen";
import { SavedWordsScreen } from "@/src/components/review/SavedWordsScreen";
import { DialoguePickerScreen } from "@/src/components/role-play/DialoguePickerScreen";
import { RolePlayScreen } from "@/src/components/role-play/RolePlayScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { SpeakingPracticeScreen } from "@/src/components/speaking/SpeakingPracticeScreen";
import { ToneCoachScreen } from "@/src/components/tone-coach/ToneCoachScreen";
import { VoiceSetupScreen } from "@/src/components/tone-coach/VoiceSetupScreen";
import { ToneExerciseScreen } from "@/src/components/tone-practice/ToneExerciseScreen";
import { SheetHost } from "@/src/components/ui/SheetHost";

import { DrawerNavigator } from "./DrawerNavigator";
import { GuideNavigator } from "./GuideNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : "default",
        // On iOS 26, a thumb drifting right on the record button would start the back swipe.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
    >
      <Stack.Screen name="Main" component={DrawerNavigator} />
      <Stack.Screen name="Guide" component={GuideNavigator} />
      <Stack.Screen name="CategoryList" component={CategoryListScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="TextReader" component={TextReaderScreen} />
      <Stack.Screen name="ShowLarge" component={ShowLargeScreen} />
      <Stack.Screen name="SpeakingPractice" component={SpeakingPracticeScreen} />
      <Stack.Screen name="RecordAndCompare" component={RecordAndCompareScreen} />
      <Stack.Screen name="ToneCoach" component={ToneCoachScreen} />
      <Stack.Screen name="VoiceSetup" component={VoiceSetupScreen} />
      <Stack.Screen name="DialoguePicker" component={DialoguePickerScreen} />
      <Stack.Screen name="RolePlay" component={RolePlayScreen} />
      <Stack.Screen name="TonePractice" component={ToneExerciseScreen} />
      <Stack.Screen name="EarTraining" component={ToneExerciseScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
      <Stack.Screen name="SavedWords" component={SavedWordsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
