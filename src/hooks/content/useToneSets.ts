import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ToneSet } from "@/src/domain/content/types";
import { useServices } from "@/src/hooks/useServices";

export function useToneSets(): UseQueryResult<ToneSet[]> {
  const { pronunciation } = useServices().content;
  return useQuery({
    queryKey: ["content", "toneSets"],
    queryFn: () => pronunciation.listToneSets(),
  });
}
