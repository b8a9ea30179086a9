import type { FetchStatus } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorMessage, getFailureCode } from "@/lib/api/errors";
import { openTab } from "@/lib/navigation";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

export type QueryState = { error: Error | null; fetchStatus: FetchStatus; refetch: () => unknown };

/** Stands in for content whose query has no data yet: loading, offline or failed. */
export function QueryFallback({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState icon="cloud-offline-outline" title={t("offline.notCachedTitle")} text={t("offline.notCachedText")} />
    );
  }
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState icon="alert-circle-outline" title={t("common.loadFailed")} text={getErrorMessage(query.error)}>
      {getFailureCode(query.error) === "not_found" ? (
        <Button label={t("common.goHome")} onPress={() => openTab("/")} />
      ) : (
        <Button label={t("common.retry")} icon="refresh" onPress={query.refetch} />
      )}
    </EmptyState>
  );
}
