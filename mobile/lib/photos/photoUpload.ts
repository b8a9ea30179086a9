import { randomUUID } from "expo-crypto";

import { type AttachmentKind, createAttachment } from "@/lib/api/generated";
import { FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api/httpClient";
import type { Files } from "@/lib/services/types";

import { encodePhoto, MAX_UPLOAD_SIDE } from "./photoProcessing";

/** Uploads a shrunken copy of the photo at `uri`, and returns the attachment's id. */
export async function uploadPhoto(files: Files, uri: string, kind: AttachmentKind, id = randomUUID()): Promise<string> {
  const photo = await encodePhoto(uri, MAX_UPLOAD_SIDE);
  try {
    const file = await files.createUploadPart(photo.uri);
    await createAttachment({ id, kind, file }, { timeout: FILE_TRANSFER_TIMEOUT_MS });
    return id;
  } finally {
    files.deleteFile(photo.uri);
  }
}
