import { Portal, PortalProvider } from "@gorhom/portal";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { ScrollView, TextInput } from "react-native";

// Replaces @gorhom/bottom-sheet, which needs native views. Unlike the library's own mock, it keeps
// the portal, so a sheet's content gets the same React context as on a phone.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export const CLOSING_DURATION_MS = 500;
export const sheetMethods = { present: jest.fn(), dismiss: jest.fn() };

/** Like the library, it calls `onDismiss` after an unmount, when the closing animation ends. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const scheduleDismissal = useEffectEvent(() => void setTimeout(onDismiss, CLOSING_DURATION_MS));
  useEffect(() => () => scheduleDismissal(), []);
  useImperativeHandle(ref, () => sheetMethods);

  return <Portal>{children}</Portal>;
}
