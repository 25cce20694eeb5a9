import { useAppSelector } from "@/src/hooks/useAppStore";
import { selectIsVoiceMissing } from "@/src/state/store";

export function useIsVoiceMissing(): boolean {
  return useAppSelector(selectIsVoiceMissing);
}
