import { Image } from "expo-image";

import { queryClient } from "@/lib/api/queryClient";
import { useScanUploadStore } from "@/lib/scans/scanPhotos";
import type { Services } from "@/lib/services/types";
import { encryptedStorage } from "@/lib/storage/encryptedStorage";
import { QUERY_ROW_PREFIX, restoreQueries } from "@/lib/storage/queryPersistence";
import { setStorageUser, userStorage } from "@/lib/storage/userStorage";
import { closeConfirmation } from "@/lib/store/confirmationStore";
import { renewNewCaseId, useConversationStore } from "@/lib/store/conversationStore";
import { type Session, useSessionStore } from "@/lib/store/sessionStore";
import { closeTermSheet } from "@/lib/store/termSheetStore";
import { loadUserStores, resetUserStores } from "@/lib/store/userStores";

const TOKEN_KEYCHAIN_KEY = "session-token";
const ACCOUNT_ROW_KEY = "account";

async function activateSession(session: Session): Promise<void> {
  setStorageUser(session.userId);
  await Promise.all([loadUserStores(), restoreQueries()]);
  if (!useConversationStore.getState().newCaseId) renewNewCaseId();
  useSessionStore.setState({ session });
}

function deactivateSession(): void {
  setStorageUser(null);
  useSessionStore.setState({ session: null });
  resetUserStores();
  useScanUploadStore.setState({}, true);
  queryClient.clear();
  closeConfirmation();
  closeTermSheet();
}

export async function startSession({ keychain }: Services, session: Session): Promise<void> {
  const { token, ...account } = session;
  await keychain.setItem(TOKEN_KEYCHAIN_KEY, token);
  await encryptedStorage.setItem(ACCOUNT_ROW_KEY, JSON.stringify(account));
  await activateSession(session);
}

export async function restoreSession({ keychain }: Services): Promise<void> {
  deactivateSession();
  const [token, account] = await Promise.all([
    keychain.getItem(TOKEN_KEYCHAIN_KEY),
    encryptedStorage.getItem(ACCOUNT_ROW_KEY),
  ]);
  if (token && account) await activateSession({ ...JSON.parse(account), token });
  // The iOS keychain outlives an uninstall, so a token without its account row is from an earlier install.
  else await keychain.deleteItem(TOKEN_KEYCHAIN_KEY);
}

async function endSession({ keychain, files }: Services, removedRowPrefix: string): Promise<void> {
  const removals = [
    userStorage.removeItemsByPrefix(removedRowPrefix),
    encryptedStorage.removeItem(ACCOUNT_ROW_KEY),
    keychain.deleteItem(TOKEN_KEYCHAIN_KEY),
  ];
  deactivateSession();
  await Promise.all([...removals, Image.clearMemoryCache()]);
  files.deleteTemporaryFiles();
}

/** Signs out, but keeps unsent edits and drafts for the same account's next sign-in. */
export function suspendSession(services: Services): Promise<void> {
  return endSession(services, QUERY_ROW_PREFIX);
}

/** Signs out and removes everything that the phone holds for the account. */
export async function wipeSession(services: Services): Promise<void> {
  await endSession(services, "");
  await services.reminderScheduler.replaceReminders([]);
}
