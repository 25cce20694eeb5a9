import { useServices } from "./useServices";
import { useToast } from "./useToast";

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
