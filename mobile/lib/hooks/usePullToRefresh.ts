import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    // Offline, a refetch pauses, and the spinner would never stop.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    await queryClient.refetchQueries({ type: "active" });
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
