import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { deleteSession } from "@/lib/api/generated";
import { listScanUploads } from "@/lib/scans/scanPhotos";
import { useServices } from "@/lib/services/ServicesContext";
import { requestConfirmation } from "@/lib/store/confirmationStore";
import { useConversationStore } from "@/lib/store/conversationStore";
import { useOutboxStore } from "@/lib/store/outboxStore";

import { wipeSession } from "./lifecycle";

function countUnsyncedChanges(): number {
  const { pendingEdits, rejectedEdits } = useOutboxStore.getState();
  const { unsentMessages } = useConversationStore.getState();
  return pendingEdits.length + rejectedEdits.length + unsentMessages.length + listScanUploads().length;
}

export function useSignOut(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate: signOut } = useMutation({
    async mutationFn() {
      // Signing out works offline too: the token is discarded whether or not the server could revoke it.
      void Promise.allSettled([deleteSession()]);
      await wipeSession(services);
    },
  });

  return function confirmSignOut() {
    const count = countUnsyncedChanges();
    requestConfirmation({
      title: t("settings.signOutTitle"),
      message: count > 0 ? t("settings.signOutUnsynced", { count }) : t("settings.signOutMessage"),
      confirmLabel: t("settings.signOut"),
      onConfirm: signOut,
    });
  };
}
