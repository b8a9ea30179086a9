import type { DataTag, QueryKey } from "@tanstack/react-query";

import type { CaseDetailResponse, MessageResponse } from "./generated";
import { buildCaseQuery, buildMessagesQuery, CASE_LISTS_KEY } from "./queries";
import { queryClient } from "./queryClient";

/** Writes a response into the cache. A fetch in flight may predate that write, so it is restarted. */
export function updateCachedData<T>(
  { queryKey }: { queryKey: DataTag<QueryKey, T, Error> },
  update: (data: T | undefined) => T | undefined,
): void {
  queryClient.setQueryData<T>(queryKey, update);
  void queryClient.refetchQueries({ queryKey, fetchStatus: "fetching" });
}

export function replaceById<T extends { id: string }>(records: T[], replacement: T): T[] {
  return records.map((record) => (record.id === replacement.id ? replacement : record));
}

export function invalidateCaseLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CASE_LISTS_KEY });
}

export function invalidateCase(caseId: string): void {
  void queryClient.invalidateQueries(buildCaseQuery(caseId));
  void invalidateCaseLists();
}

export function cacheCase(caseDetail: CaseDetailResponse): void {
  updateCachedData(buildCaseQuery(caseDetail.id), () => caseDetail);
  void invalidateCaseLists();
}

/** Replaces the cached message of the same id, or adds it as the newest. */
export function cacheMessage(message: MessageResponse): void {
  updateCachedData(buildMessagesQuery(message.caseId), (data) => {
    const { pages, pageParams } = data ?? { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
    const isCached = pages.some((page) => page.items.some(({ id }) => id === message.id));
    return {
      pageParams,
      pages: pages.map((page, index) => ({
        ...page,
        items: index === 0 && !isCached ? [message, ...page.items] : replaceById(page.items, message),
      })),
    };
  });
}
