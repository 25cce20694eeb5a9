import type { ReactNode } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { DictionaryStatus } from "@/src/components/word-sheet/DictionaryStatus";
import { useAnnotatedLines } from "@/src/hooks/content/useDictionary";

import { TextReader } from "./TextReader";

export function TextReaderScreen({ route, navigation }: RootScreenProps<"TextReader">): ReactNode {
  const { resultQuery, dictionaryQuery } = useAnnotatedLines(route.params.text);

  return (
    <Screen title="Free Text Listen">
      {resultQuery.data ? (
        <TextReader lines={resultQuery.data} onEdit={navigation.goBack}>
          <DictionaryStatus query={dictionaryQuery} errorMessage="Some readings are missing." />
        </TextReader>
      ) : (
        <QueryFallback query={{ isError: resultQuery.isError, refetch: dictionaryQuery.refetch }} />
      )}
    </Screen>
  );
}
