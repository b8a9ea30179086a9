import type { QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";

import type { ServerEvent } from "@/lib/api/generated";
import * as queries from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useServices } from "@/lib/services/ServicesContext";
import { useSessionStore } from "@/lib/store/sessionStore";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Returns null when anything may have changed. */
function listStaleQueryKeys({ type, caseId }: ServerEvent): QueryKey[] | null {
  switch (type) {
    case "case_changed":
      return caseId ? [queries.buildCaseQuery(caseId).queryKey, queries.CASE_LISTS_KEY] : null;
    case "messages_changed":
      return caseId ? [queries.buildMessagesQuery(caseId).queryKey] : null;
    case "dossier_changed":
      return [queries.dossierQuery.queryKey, queries.arrivalPlanQuery.queryKey];
    case "scans_changed":
      return [queries.SCANS_KEY, queries.pendingLettersQuery.queryKey];
    case "user_changed":
      return [queries.userQuery.queryKey];
    case "archive_changed":
      return [];
    default:
      return null;
  }
}

function handleEvent(event: ServerEvent): void {
  const queryKeys = listStaleQueryKeys(event);
  if (queryKeys) queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  else
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== queries.catalogQuery.queryKey[0],
    });
}

/** Keeps a socket to `url` open until the returned function is called. */
function subscribeToEvents(url: string, sessionToken: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      handleEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      // The answer to an ordinary request says why the session ended.
      if (code === UNAUTHORIZED_CLOSE_CODE) void queryClient.invalidateQueries(queries.userQuery);
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const sessionToken = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    if (isOnline && sessionToken) return subscribeToEvents(`${apiUrl.replace(/^http/, "ws")}/events`, sessionToken);
  }, [apiUrl, isOnline, sessionToken]);
}
