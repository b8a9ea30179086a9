import type { StoreApi } from "zustand";

import { useConversationStore } from "./conversationStore";
import { useDraftStore } from "./draftStore";
import { useLetterDraftStore } from "./letterDraftStore";
import { useOutboxStore } from "./outboxStore";
import { usePromptStore } from "./promptStore";

const USER_STORES = [useConversationStore, useDraftStore, useLetterDraftStore, useOutboxStore, usePromptStore];

export async function loadUserStores(): Promise<void> {
  await Promise.all(USER_STORES.map((store) => store.persist.rehydrate()));
}

export function resetUserStores(): void {
  for (const store of USER_STORES as StoreApi<object>[]) store.setState(store.getInitialState(), true);
}
