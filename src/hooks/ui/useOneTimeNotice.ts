import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/src/hooks/useServices";
import type { Flag } from "@/src/platform/flags/FlagStore";

export type OneTimeNotice = { isVisible: boolean; dismissNotice(): void };

/** The notice appears when first needed, and stays until it is dismissed or the app closes. */
export function useOneTimeNotice(flag: Flag, isNeeded: boolean): OneTimeNotice {
  const { flags } = useServices().platform;
  const queryClient = useQueryClient();

  const { data: isPending = false } = useQuery({
    queryKey: ["flags", flag],
    async queryFn() {
      const wasShown = await flags.hasFlag(flag);
      await flags.setFlag(flag);
      return !wasShown;
    },
    enabled: isNeeded,
    staleTime: "static",
  });

  return {
    isVisible: isNeeded && isPending,
    dismissNotice: () => void queryClient.setQueryData(["flags", flag], false),
  };
}
