import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Registers an open sheet, and returns the function that unregisters it. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);

/**
 * Draws the sheets of `children` above them, and hides `children` from screen readers meanwhile.
 * Each stack screen has its own host, so that its sheets can navigate and leave with it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
