import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { JyutpingUnit } from "@/src/domain/content/types";
import { useServices } from "@/src/hooks/useServices";

export function useJyutpingUnits(): UseQueryResult<JyutpingUnit[]> {
  const { pronunciation } = useServices().content;
  return useQuery({ queryKey: ["content", "units"], queryFn: () => pronunciation.listUnits() });
}
