import { useToast } from "@/src/hooks/ui/useToast";
import { useServices } from "@/src/hooks/useServices";

/** Returns a function that opens the system's settings page for this app. */
export function useOpenAppSettings(): () => void {
  const { device } = useServices().platform;
  const showToast = useToast();

  return () => {
    device.openAppSettings().catch(() => {
      showToast({ message: "Couldn’t open Settings. Open it from your home screen instead." });
    });
  };
}
