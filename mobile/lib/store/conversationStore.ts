import { randomUUID } from "expo-crypto";

import type { FailureCode } from "@/lib/api/errors";

import { createUserStore } from "./createUserStore";

export type UnsentMessage = { id: string; caseId: string; text: string; createdAt?: string; failureCode?: FailureCode };

type Conversations = {
  /** The id that the next case will have. It stays until the server has that case, so its draft can be found again. */
  newCaseId: string;
  unsentMessages: UnsentMessage[];
};

export const useConversationStore = createUserStore<Conversations>("conversations", {
  newCaseId: "",
  unsentMessages: [],
});

export function renewNewCaseId(): void {
  useConversationStore.setState({ newCaseId: randomUUID() });
}

export function removeUnsentMessages(isSelected: (message: UnsentMessage) => boolean): void {
  useConversationStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter((message) => !isSelected(message)),
  }));
}

export function saveUnsentMessage(message: UnsentMessage): void {
  useConversationStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages.filter(({ id }) => id !== message.id), message],
  }));
}
