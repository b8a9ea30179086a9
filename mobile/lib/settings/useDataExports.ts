import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { createArchive, exportDossier, getArchive } from "@/lib/api/generated";
import { getAuthorizationHeader } from "@/lib/api/interceptors";
import { useServices } from "@/lib/services/ServicesContext";
import { flushOutbox } from "@/lib/sync/flushOutbox";

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 180;

async function waitForArchive(archiveId: string): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const { status } = await getArchive(archiveId);
    if (status === "ready") return;
    if (status === "failed") throw new Error(`Archive ${archiveId} has status failed`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Archive ${archiveId} is still pending after ${MAX_POLL_COUNT} polls`);
}

export function useDataExports() {
  const { files, apiUrl } = useServices();

  const dossierExport = useMutation({
    async mutationFn() {
      await flushOutbox();
      const content = JSON.stringify(await exportDossier(), null, 2);
      await files.shareFile({ name: "pasapas-dossier.json", mimeType: "application/json", content });
    },
  });

  const archiveExport = useMutation({
    async mutationFn() {
      await flushOutbox();
      const { id } = await createArchive({ id: randomUUID() });
      await waitForArchive(id);
      await files.shareDownload({
        name: "pasapas-archive.zip",
        mimeType: "application/zip",
        url: `${apiUrl}/archives/${id}/content`,
        headers: { Authorization: getAuthorizationHeader() ?? "" },
      });
    },
  });

  return { dossierExport, archiveExport };
}
