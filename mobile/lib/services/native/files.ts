import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files } from "../types";

const EXPORT_DIRECTORY_NAME = "Exports";
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, "Camera", "ImagePicker", "ImageManipulator", "Print"];

// Android's share sheet can return before the receiving app has read the file.
const DELETION_DELAY_MS = Platform.OS === "android" ? 60_000 : 0;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Lets `writeFile` fill a temporary file, opens the share sheet on it, then deletes it. */
export async function shareTemporaryFile(
  name: string,
  mimeType: string,
  writeFile: (file: File) => unknown,
): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, name);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    setTimeout(() => deleteIfPresent(directory), DELETION_DELAY_MS);
  }
}

export const files: Files = {
  // React Native's XMLHttpRequest streams a form part given as a file descriptor, which the DOM types do not know.
  createUploadPart: async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob,
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteTemporaryFiles: () =>
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
  shareFile: ({ name, mimeType, content }) => shareTemporaryFile(name, mimeType, (file) => file.write(content)),
  shareDownload: ({ name, mimeType, url, headers }) =>
    shareTemporaryFile(name, mimeType, (file) => File.downloadFileAsync(url, file, { headers })),
};
