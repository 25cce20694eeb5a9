import { Portal, PortalProvider } from "@gorhom/portal";
import { ScrollView, TextInput } from "react-native";

// Replaces @gorhom/bottom-sheet, which needs native views. Unlike the library's own mock, it keeps
// the portal, so a sheet's content gets the same React context as on a phone.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function BottomSheetModal({ children }) {
  return <Portal>{children}</Portal>;
}
