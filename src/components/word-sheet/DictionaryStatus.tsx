import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

const ERROR_TITLE = "The dictionary didn’t open";

type Props = {
  query: UseQueryResult;
  /** States the effect of the failure on this screen. */
  errorMessage: string;
};

/** The loading or error state of a dictionary query, beside content that does not depend on it. */
export function DictionaryStatus({ query, errorMessage }: Props): ReactNode {
  useAnnouncement(query.isError ? ERROR_TITLE : null);

  if (query.isPending) return <QueryFallback query={query} />;
  if (!query.isError) return null;
  return (
    <Notice
      icon="exclamation-circle"
      color="danger"
      title={ERROR_TITLE}
      message={`${errorMessage} Check that your phone has some free space.`}
      action={{ label: "Retry", onPress: () => query.refetch() }}
    />
  );
}
