import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ContentItem } from "@/src/domain/content/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useServices } from "@/src/hooks/useServices";
import {
  type LearningProgress,
  loadLearningProgress,
} from "@/src/services/progress/loadLearningProgress";

function useProgressWriter<Input>(write: (input: Input) => Promise<void>): (input: Input) => void {
  return useStorageMutation({
    write,
    scopes: ["progress"],
    errorMessage: "Couldn’t save your progress.",
  }).mutate;
}

/** While `isVisible` is false, writes mark the result stale instead of reloading it. */
export function useLearningProgress(isVisible: boolean): UseQueryResult<LearningProgress> {
  const { content, storage } = useServices();
  return useQuery({
    queryKey: ["progress", "overview"],
    queryFn: () => loadLearningProgress(content, storage),
    enabled: isVisible,
  });
}

export function useStudiedItemIds(): ReadonlySet<string> | undefined {
  const { progress } = useServices().storage;
  return useQuery({
    queryKey: ["progress", "studiedItemIds"],
    queryFn: () => progress.listStudiedItemIds(),
    select: createIdSet,
  }).data;
}

export function useHeardUnitIds(): ReadonlySet<string> | undefined {
  const { guideProgress } = useServices().storage;
  return useQuery({
    queryKey: ["progress", "heardUnitIds"],
    queryFn: () => guideProgress.listHeardUnitIds(),
    select: createIdSet,
  }).data;
}

function createIdSet(ids: string[]): ReadonlySet<string> {
  return new Set(ids);
}

export function useRecordHeardUnit(): (unitId: string) => void {
  return useProgressWriter(useServices().storage.guideProgress.recordHeardUnit);
}

type ItemProgress = {
  isStudied: boolean;
  setStudied(isStudied: boolean): void;
  saveReadingPosition(segmentIndex: number): void;
  recordPlayedSegment(segmentIndex: number): void;
};

export function useItemProgress({ id: itemId, segments }: ContentItem): ItemProgress {
  const { progress } = useServices().storage;
  return {
    isStudied: useStudiedItemIds()?.has(itemId) ?? false,
    setStudied: useProgressWriter((isStudied: boolean) =>
      progress.setItemStudied(itemId, isStudied),
    ),
    saveReadingPosition: useProgressWriter((segmentIndex: number) =>
      progress.saveReadingPosition({ itemId, segmentIndex }),
    ),
    recordPlayedSegment: useProgressWriter((segmentIndex: number) =>
      progress.recordPlayedSegment({ itemId, segmentIndex }, segments.length),
    ),
  };
}
