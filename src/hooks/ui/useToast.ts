import { useIsFocused } from "@react-navigation/native";
import { createContext, type Dispatch, type SetStateAction, useEffect } from "react";

import { useRequiredContext } from "@/src/hooks/useRequiredContext";

export type Toast = {
  message: string;
  action?: { label: string; onPress(): void };
};

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Sets the total height of the bottom controls that a toast stays above. */
export const ToastClearanceContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}

/** Raises toasts by `height` while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useRequiredContext(ToastClearanceContext, "ToastClearanceContext");
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    setClearance((clearance) => clearance + height);
    return () => setClearance((clearance) => clearance - height);
  }, [height, isFocused, setClearance]);
}
