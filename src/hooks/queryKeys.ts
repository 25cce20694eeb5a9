/**
 * The first element of every query key. A query that joins user records with content belongs to
 * the scope of those records, so that writing them refreshes it.
 */
export type QueryScope =
  "content" | "favorites" | "flags" | "history" | "notes" | "progress" | "review";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: [QueryScope, ...unknown[]];
  }
}
