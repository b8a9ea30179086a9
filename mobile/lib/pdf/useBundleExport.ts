import { useMutation } from "@tanstack/react-query";

import { type DocumentType, getAttachment } from "@/lib/api/generated";
import { FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api/httpClient";
import { getParisDate } from "@/lib/clock";
import { listDocumentPages } from "@/lib/documents/storedDocument";
import { type Dossier, useDossier } from "@/lib/dossier/dossier";
import type { Letter } from "@/lib/letters/composeLetter";
import { useServices } from "@/lib/services/ServicesContext";

import { buildBundle, type Enclosure } from "./bundle";

type BundleRequest = { letter: Letter | null; documentTypes: DocumentType[]; watermarkRecipient: string | null };

/** Print engines cannot send the session token, so each photo is inlined. It never touches the disk. */
async function downloadDataUrl(attachmentId: string): Promise<string> {
  const photo = await getAttachment(attachmentId, { timeout: FILE_TRANSFER_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Error(`Attachment ${attachmentId} could not be encoded as a data URL`));
    reader.readAsDataURL(photo);
  });
}

async function downloadEnclosure({ code, officialName }: DocumentType, dossier: Dossier): Promise<Enclosure> {
  const pages = listDocumentPages(dossier, code);
  return {
    officialName,
    photoDataUrls: await Promise.all(pages.map(({ attachmentId }) => downloadDataUrl(attachmentId))),
  };
}

export function useBundleExport() {
  const { printer } = useServices();
  const dossier = useDossier();
  return useMutation({
    async mutationFn({ letter, documentTypes, watermarkRecipient }: BundleRequest) {
      const enclosures = await Promise.all(documentTypes.map((type) => downloadEnclosure(type, dossier)));
      const title = letter?.subject.french ?? "Pièces justificatives";
      await printer.sharePdf(buildBundle({ title, letter, enclosures, watermarkRecipient, today: getParisDate() }));
    },
  });
}
