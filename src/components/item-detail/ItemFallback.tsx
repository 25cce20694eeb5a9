import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import type { ContentItem } from "@/src/domain/content/types";

type Props = { query: UseQueryResult<ContentItem | null>; navigationButton: "back" | "none" };

/** The screen for an item that is loading, failed to load or is not in the content pack. */
export function ItemFallback({ query, navigationButton }: Props): ReactNode {
  return (
    <Screen title="Lesson" navigationButton={navigationButton}>
      {query.data === null ? (
        <ScrollPage>
          <EmptyState
            art="miniStory"
            title="This lesson has been removed"
            message="It isn’t in the latest content. If it returns, so will your notes and progress."
          />
        </ScrollPage>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
