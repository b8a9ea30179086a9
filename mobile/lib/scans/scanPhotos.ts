import { create } from "zustand";

import { type ScanResponse, updateScan } from "@/lib/api/generated";
import { uploadPhoto } from "@/lib/photos/photoUpload";
import type { Files } from "@/lib/services/types";

import { cacheScan } from "./scanCache";

export type LocalPhoto = { attachmentId: string; uri: string };

type Upload = { scan: ScanResponse; photos: LocalPhoto[]; hasFailed: boolean };

/** Photos that are not on the server yet, by scan id. A result shows these, so it never waits for an upload. */
export const useScanUploadStore = create<Partial<Record<string, Upload>>>(() => ({}));

export function listScanUploads(): Upload[] {
  return Object.values(useScanUploadStore.getState()).filter((upload) => upload !== undefined);
}

export async function uploadScanPhotos(files: Files, scan: ScanResponse, photos: LocalPhoto[]): Promise<void> {
  useScanUploadStore.setState({ [scan.id]: { scan, photos, hasFailed: false } });
  const kind = scan.kind === "form" ? "form_scan" : "letter";
  try {
    for (const { uri, attachmentId } of photos) await uploadPhoto(files, uri, kind, attachmentId);
    cacheScan(await updateScan(scan.id, { attachmentIds: photos.map(({ attachmentId }) => attachmentId) }));
  } catch (error) {
    // The store is emptied when the session ends, and must then stay empty.
    useScanUploadStore.setState(({ [scan.id]: upload }) => ({ [scan.id]: upload && { ...upload, hasFailed: true } }));
    throw error;
  }
  useScanUploadStore.setState({ [scan.id]: undefined });
  photos.forEach(({ uri }) => files.deleteFile(uri));
}
