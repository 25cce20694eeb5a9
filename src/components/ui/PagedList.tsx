import type { FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

import { List } from "./List";
import { Notice } from "./Notice";

type Props<Row> = FlashListProps<Row> & { query: UseInfiniteQueryResult; pageErrorTitle: string };

/** A centred list that loads the next page of `query` near its end, with Retry if that fails. */
export function PagedList<Row>({ query, pageErrorTitle, ...listProps }: Props<Row>): ReactNode {
  const { colors } = useTheme();
  const { hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  useAnnouncement(isFetchNextPageError ? pageErrorTitle : null);

  function loadNextPage(): void {
    // By default, the fetch would cancel the refresh that follows a deletion.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <View style={[styles.column, { backgroundColor: colors.surface }]}>
      <List
        {...listProps}
        ListFooterComponent={
          isFetchNextPageError ? (
            <View style={styles.footer}>
              <Notice
                icon="exclamation-circle"
                color="danger"
                title={pageErrorTitle}
                message="Nothing has been lost."
                action={{ label: "Retry", onPress: loadNextPage }}
              />
            </View>
          ) : null
        }
        onEndReachedThreshold={1}
        onEndReached={loadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
  footer: { padding: PAGE_MARGIN },
});
