import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  ACCURACY_SESSION_COUNT,
  computeToneAccuracies,
  type ToneAccuracy,
} from "@/src/domain/tone-practice/accuracy";
import { useServices } from "@/src/hooks/useServices";

export function useToneAccuracies(): UseQueryResult<ToneAccuracy[]> {
  const { toneAttempts } = useServices().storage;
  return useQuery({
    queryKey: ["history", "toneAccuracies"],
    queryFn: async () =>
      computeToneAccuracies(await toneAttempts.listRecentAnswers(ACCURACY_SESSION_COUNT)),
  });
}
