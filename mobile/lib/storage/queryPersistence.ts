import { hashKey, type QueryKey } from "@tanstack/react-query";

import { catalogQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";

import { userStorage } from "./userStorage";

export const QUERY_ROW_PREFIX = "queries/";

// Raise when a response changes shape. Rows of another version are dropped and fetched again.
const CACHE_VERSION = 1;
// Android gives AsyncStorage 6 MB in all, and the outbox must always fit beside the cache.
const MAX_CACHE_LENGTH = 2_500_000;

type QueryRow = { version: number; queryKey: QueryKey; data: unknown; updatedAt: number };

const persistedData = new WeakSet<object>();

// One row per query, since Android cannot read back a row above 2 MB.
queryClient.getQueryCache().subscribe((event) => {
  const { queryKey, queryHash, state } = event.query;
  if (event.type === "removed") void userStorage.removeItem(QUERY_ROW_PREFIX + queryHash);
  if (event.type !== "updated" || event.action.type !== "success" || persistedData.has(state.data)) return;
  persistedData.add(state.data);
  const row: QueryRow = { version: CACHE_VERSION, queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  void userStorage.setItem(QUERY_ROW_PREFIX + queryHash, JSON.stringify(row));
});

/** Account-wide data, such as the catalog and the dossier, has no id in its key and is kept first. */
function getRetentionRank({ queryKey, updatedAt }: QueryRow): number {
  return queryKey.length === catalogQuery.queryKey.length ? Number.MAX_SAFE_INTEGER : updatedAt;
}

/** Loads the signed-in user's cached responses, and evicts the oldest beyond `MAX_CACHE_LENGTH`. */
export async function restoreQueries(): Promise<void> {
  const rows = (await userStorage.getItemsByPrefix(QUERY_ROW_PREFIX))
    .map((json) => ({ ...(JSON.parse(json) as QueryRow), length: json.length }))
    .sort((first, second) => getRetentionRank(second) - getRetentionRank(first));
  let totalLength = 0;
  for (const { version, queryKey, data, updatedAt, length } of rows) {
    totalLength += length;
    if (version === CACHE_VERSION && totalLength <= MAX_CACHE_LENGTH) {
      persistedData.add(data as object);
      queryClient.setQueryData(queryKey, data, { updatedAt });
    } else {
      await userStorage.removeItem(QUERY_ROW_PREFIX + hashKey(queryKey));
    }
  }
  await queryClient.invalidateQueries({ refetchType: "none" });
}
