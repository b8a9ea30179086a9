import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { usePreferencesStore } from "@/lib/store/preferencesStore";

import * as api from "./generated";

const MAX_PAGE_SIZE = 100;
const CATALOG_STALE_TIME_MS = 3_600_000;

type Page<T> = { items: T[]; nextCursor: string | null };

const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

async function fetchAllPages<T>(fetchPage: (params: { cursor: string | null; limit: number }) => Promise<Page<T>>) {
  const items: T[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const userQuery = queryOptions({ queryKey: ["user"], queryFn: () => api.getCurrentUser() });

// The language is not in the key, so that the previous catalog stays usable until the new one arrives.
export const catalogQuery = queryOptions({
  queryKey: ["catalog"],
  queryFn: () => api.getCatalog({ language: usePreferencesStore.getState().language }),
  staleTime: CATALOG_STALE_TIME_MS,
});

export const dossierQuery = queryOptions({
  queryKey: ["dossier"],
  queryFn: () => fetchAllPages(api.listDossierEntries),
});

/** The prefix of every query that is derived from several cases. */
export const CASE_LISTS_KEY = ["caseLists"];

export const caseListQuery = infiniteQueryOptions({
  queryKey: [...CASE_LISTS_KEY, "all"],
  queryFn: ({ pageParam }) => api.listCases({ cursor: pageParam }),
  ...cursorPaging,
});

export const openCasesQuery = queryOptions({
  queryKey: [...CASE_LISTS_KEY, "open"],
  queryFn: () => fetchAllPages((params) => api.listCases({ ...params, openOnly: true })),
});

export const arrivalPlanQuery = queryOptions({
  queryKey: [...CASE_LISTS_KEY, "plan"],
  queryFn: () => api.getArrivalPlan(),
});

export const pendingLettersQuery = queryOptions({
  queryKey: [...CASE_LISTS_KEY, "pendingLetters"],
  queryFn: () => fetchAllPages((params) => api.listScans({ ...params, hasPendingDeadline: true })),
});

export const SCANS_KEY = ["scans"];
export const SCAN_LISTS_KEY = [...SCANS_KEY, "lists"];

export function buildScanQuery(scanId: string) {
  return queryOptions({ queryKey: [...SCANS_KEY, scanId], queryFn: () => api.getScan(scanId) });
}

export function buildScanListQuery(caseId: string | null) {
  return queryOptions({
    queryKey: [...SCAN_LISTS_KEY, caseId],
    queryFn: () => fetchAllPages((params) => api.listScans({ ...params, caseId })),
  });
}

export function buildCaseQuery(caseId: string) {
  return queryOptions({ queryKey: ["case", caseId], queryFn: () => api.getCase(caseId) });
}

export function buildMessagesQuery(caseId: string) {
  return infiniteQueryOptions({
    queryKey: ["messages", caseId],
    queryFn: ({ pageParam }) => api.listMessages(caseId, { cursor: pageParam }),
    ...cursorPaging,
  });
}
