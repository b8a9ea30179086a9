import { t } from "i18next";

import { reportError } from "@/lib/errorReporting";
import { showToast } from "@/lib/store/toastStore";

import { encryptedStorage } from "./encryptedStorage";

let currentUserId: string | null = null;

export function setStorageUser(userId: string | null): void {
  currentUserId = userId;
}

function buildKey(name: string): string {
  return `users/${currentUserId}/${name}`;
}

async function writeItem(name: string, value: string): Promise<void> {
  if (currentUserId === null) return;
  try {
    await encryptedStorage.setItem(buildKey(name), value);
  } catch (error) {
    reportError(error);
    showToast(t("errors.storageFailed"));
  }
}

/** The signed-in user's rows. Accounts never see each other's, and nothing is written while signed out. */
export const userStorage = {
  getItem: (name: string) => encryptedStorage.getItem(buildKey(name)),
  getItemsByPrefix: (prefix: string) => encryptedStorage.getItemsByPrefix(buildKey(prefix)),
  setItem: writeItem,
  removeItem: (name: string) => encryptedStorage.removeItem(buildKey(name)),
  removeItemsByPrefix: (prefix: string) => encryptedStorage.removeItemsByPrefix(buildKey(prefix)),
};
