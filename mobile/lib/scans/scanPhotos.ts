import { create } from "zustand";

import { type ScanResponse, updateScan } from "@/lib/api/generated";
import { uploadPhoto } from "@/lib/photos/photoUpload";
import type { Files } from "@/lib/services/types";

import { cacheScan } from "./scanCache";

export type LocalPhoto = { attachmentId: string; uri: string };

type Upload = { photos: LocalPhoto[]; hasFailed: boolean };

/** Photos that are not on the server yet, by scan id. A result shows these, so it never waits for an upload. */
export const useScanUploadStore = create<Partial<Record<string, Upload>>>(() => ({}));

export async function uploadScanPhotos(files: Files, scan: ScanResponse, photos: LocalPhoto[]): Promise<void> {
  useScanUploadStore.setState({ [scan.id]: { photos, hasFailed: false } });
  const kind = scan.kind === "form" ? "form_scan" : "letter";
  try {
    for (const { uri, attachmentId } of photos) await uploadPhoto(files, uri, kind, attachmentId);
    cacheScan(await updateScan(scan.id, { attachmentIds: photos.map(({ attachmentId }) => attachmentId) }));
  } catch (error) {
    useScanUploadStore.setState({ [scan.id]: { photos, hasFailed: true } });
    throw error;
  }
  useScanUploadStore.setState({ [scan.id]: undefined });
  photos.forEach(({ uri }) => files.deleteFile(uri));
}
