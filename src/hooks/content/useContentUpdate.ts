import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import type { PackInfo } from "@/src/domain/content/types";
import { useServices } from "@/src/hooks/useServices";
import type { UpdateState } from "@/src/services/content/contentUpdater";

export function useUpdateState(): UpdateState {
  const { updater } = useServices();
  return useSyncExternalStore(updater.subscribe, updater.getState);
}

export function usePackInfo(): PackInfo {
  const { updater, content } = useServices();
  return useSyncExternalStore(updater.subscribe, content.getPackInfo);
}

/** Reloads every query when a pack is installed, whichever screen is open by then. */
export function useContentRefresh(): void {
  const { updater } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      updater.subscribe(() => {
        if (updater.getState().status === "installed") void queryClient.invalidateQueries();
      }),
    [queryClient, updater],
  );
}
