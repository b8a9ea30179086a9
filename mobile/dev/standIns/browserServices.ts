import type { Files, Keychain, Printer } from "@/lib/services/types";

const KEYCHAIN_PREFIX = "dev/keychain/";

export const browserKeychain: Keychain = {
  getItem: async (key) => localStorage.getItem(KEYCHAIN_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEYCHAIN_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEYCHAIN_PREFIX + key),
};

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

/** Sharing a file downloads it. */
export const browserFiles: Files = {
  createUploadPart: async (uri) => (await fetch(uri)).blob(),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // Object URLs do not outlive their page.
  deleteTemporaryFiles: () => undefined,
  shareFile: async ({ name, mimeType, content }) => downloadBlob(name, new Blob([content], { type: mimeType })),
  shareDownload: async ({ name, url, headers }) => downloadBlob(name, await (await fetch(url, { headers })).blob()),
};

/** Downloads the HTML that a phone would turn into a PDF. */
export const browserPrinter: Printer = {
  sharePdf: ({ name, html }) => browserFiles.shareFile({ name: `${name}.html`, mimeType: "text/html", content: html }),
};
