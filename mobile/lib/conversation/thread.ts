import type { FailureCode } from "@/lib/api/errors";
import type { MessageResponse, MessageStatus } from "@/lib/api/generated";
import type { UnsentMessage } from "@/lib/store/conversationStore";

export type UserMessage = UnsentMessage & { role: "user"; status: MessageStatus };
export type AssistantMessage = MessageResponse & { role: "assistant" };
export type ThreadMessage = UserMessage | AssistantMessage;

const SERVER_FAILURE_CODE: FailureCode = "assistant_unavailable";

/** An unsent message has a time once it has failed, and comes last until then. */
function getSortTime({ createdAt }: ThreadMessage): number {
  return createdAt ? Date.parse(createdAt) : Number.MAX_SAFE_INTEGER;
}

/** Merges the server's messages, newest first, with the phone's unsent ones. Each shows once, oldest first. */
export function buildThread(
  storedMessages: MessageResponse[],
  unsentMessages: UnsentMessage[],
  sendingIds: string[],
): ThreadMessage[] {
  function buildUserMessage(message: UnsentMessage, storedStatus: MessageStatus): UserMessage {
    const status = storedStatus === "failed" && sendingIds.includes(message.id) ? "sending" : storedStatus;
    return { ...message, role: "user", status };
  }

  const thread = [...storedMessages].reverse().map((message): ThreadMessage => {
    if (message.role === "assistant") return message as AssistantMessage;
    const unsentMessage = unsentMessages.find(({ id }) => id === message.id);
    return buildUserMessage(
      { ...message, failureCode: unsentMessage?.failureCode ?? SERVER_FAILURE_CODE },
      message.status,
    );
  });
  const localMessages = unsentMessages.filter(({ id }) => !storedMessages.some((message) => message.id === id));
  return [...thread, ...localMessages.map((message) => buildUserMessage(message, "failed"))].sort(
    (first, second) => getSortTime(first) - getSortTime(second),
  );
}
