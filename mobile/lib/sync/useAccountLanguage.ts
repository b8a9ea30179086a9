import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { userQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { usePreferencesStore } from "@/lib/store/preferencesStore";

/** Follows the account's language, wherever it was changed, and refetches the server's text in it. */
export function useAccountLanguage(): void {
  const language = useQuery(userQuery).data?.language;

  useEffect(() => {
    if (!language || language === usePreferencesStore.getState().language) return;
    usePreferencesStore.setState({ language });
    void queryClient.invalidateQueries();
  }, [language]);
}
