import { useIsFocused } from "@react-navigation/native";
import { createContext, useEffect } from "react";

import { useRequiredContext } from "@/src/hooks/useRequiredContext";

export type Toast = {
  message: string;
  action?: { label: string; onPress(): void };
};

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Sets the height of the bottom controls that a toast stays above. */
export const ToastClearanceContext = createContext<((height: number) => void) | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}

/** Keeps toasts above bottom controls of `height` while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useRequiredContext(ToastClearanceContext, "ToastClearanceContext");
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    setClearance(height);
    return () => setClearance(0);
  }, [height, isFocused, setClearance]);
}
