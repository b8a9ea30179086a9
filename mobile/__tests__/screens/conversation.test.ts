import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import * as assistantBubbleModule from "@/components/chat/AssistantBubble";
import * as userBubbleModule from "@/components/chat/UserBubble";

import { apiMock, createDeferredReply, listRequestBodies } from "../support/api";
import { FakeWebSocket } from "../support/FakeWebSocket";
import { dispatchEvent, getButton, pressButton, setOnline, typeText } from "../support/interactions";
import { SOURCE } from "../support/procedures";
import { buildAssistantMessage, buildCase, buildDraftCase, buildUserMessage } from "../support/records";
import { renderApp } from "../support/renderApp";

const MESSAGES_URL = "/cases/case-1/messages";
const QUESTION = "Must I declare my income?";
const REPLY = "Yes, on form 2042.";

function replyToMessage({ url, data }) {
  const caseId = url.split("/")[2];
  const userMessage = buildUserMessage({ caseId, ...JSON.parse(data) });
  return [200, { userMessage, assistantMessage: buildAssistantMessage({ caseId }) }];
}

function renderConversation(options = {}) {
  return renderApp("/cases/case-1", { cases: [buildDraftCase()], ...options });
}

function renderReply(overrides) {
  return renderConversation({ messages: [buildUserMessage(), buildAssistantMessage(overrides)] });
}

async function sendQuestion() {
  await typeText("Your message", QUESTION);
  await pressButton("Send");
}

describe("sending", () => {
  it("creates a case from the first message on Home", async () => {
    const messages = [];
    apiMock.onPost("/cases").reply(201);
    apiMock.onPost(/\/messages$/).reply((request) => {
      const [status, body] = replyToMessage(request);
      messages.push(body.userMessage, body.assistantMessage);
      return [status, body];
    });
    const { getPathname } = await renderApp("/", { messages });

    await sendQuestion();

    expect(getPathname()).toBe(`/cases/${listRequestBodies("post", "/cases")[0].id}`);
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it("shows the message at once, and a typing indicator until the reply", async () => {
    apiMock.onPost(MESSAGES_URL).reply(createDeferredReply().waitForReply);
    await renderConversation();

    await sendQuestion();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText("Writing an answer…")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("");
  });

  it("sends an example from the empty state", async () => {
    apiMock.onPost(MESSAGES_URL).reply(replyToMessage);
    await renderConversation();

    await pressButton("Can I get help with my rent?");

    expect(listRequestBodies("post", MESSAGES_URL)).toMatchObject([{ text: "Can I get help with my rent?" }]);
  });

  it.each([
    [503, "assistant_unavailable", "The assistant is unavailable, try again"],
    [429, "message_limit_reached", "You have sent 50 messages in this case today. Try again tomorrow."],
  ])("keeps the text and explains a %i %s", async (status, code, expected) => {
    apiMock.onPost(MESSAGES_URL).reply(status, { code });
    await renderConversation();

    await sendQuestion();

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it("attributes a timeout to the assistant", async () => {
    apiMock.onPost(MESSAGES_URL).timeout();
    await renderConversation();

    await sendQuestion();

    expect(screen.getByText("The assistant is unavailable, try again")).toBeOnTheScreen();
  });
});

describe("a message sent offline", () => {
  let app;

  beforeEach(async () => {
    apiMock.onPost(MESSAGES_URL).networkErrorOnce().onPost(MESSAGES_URL).reply(replyToMessage);
    app = await renderConversation();
    await setOnline(false);
    await sendQuestion();
    await setOnline(true);
  });

  it("stays failed across a reconnection and a relaunch", async () => {
    await app.relaunchApp("/cases/case-1");

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText("Not sent. Check your connection.")).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(1);
  });

  it("goes back into the composer on Edit", async () => {
    await pressButton("Edit");

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue(QUESTION);
    expect(screen.queryByText("Retry")).not.toBeOnTheScreen();
  });

  it("is delivered by Retry, under the same id", async () => {
    await pressButton("Retry");

    const [firstBody, retriedBody] = listRequestBodies("post", MESSAGES_URL);
    expect(retriedBody).toEqual(firstBody);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});

describe("composer", () => {
  it("re-renders no message while the user types", async () => {
    const bubbles = [jest.spyOn(userBubbleModule, "UserBubble"), jest.spyOn(assistantBubbleModule, "AssistantBubble")];
    const getRenderCounts = () => bubbles.map(({ mock }) => mock.calls.length);
    await renderReply({});
    const initialRenderCounts = getRenderCounts();

    await typeText("Your message", "And");

    expect(initialRenderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialRenderCounts);
  });

  it("keeps the draft across a relaunch", async () => {
    const { relaunchApp } = await renderConversation();
    await typeText("Your message", "Half a question");

    await relaunchApp("/cases/case-1");

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("Half a question");
  });

  it("accepts 2,000 characters, counting an emoji as one", async () => {
    await renderConversation();

    await typeText("Your message", "🙂".repeat(2000));

    expect(getButton("Send")).toBeEnabled();
  });

  it("refuses 2,001 characters", async () => {
    await renderConversation();

    await typeText("Your message", "a".repeat(2001));

    expect(getButton("Send")).toBeDisabled();
    expect(screen.getByText("1 character too many. The limit is 2,000.")).toBeOnTheScreen();
  });

  it("adds dictated text to the draft", async () => {
    const { services } = await renderConversation();
    services.dictation.listen.mockImplementation(async (_language, onTranscript) => onTranscript("my visa expired"));
    await typeText("Your message", "Hello,");

    await pressButton("Dictate");

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("Hello, my visa expired");
  });

  it("gives way to Reopen on a closed case", async () => {
    await renderConversation({ cases: [buildCase({ status: "closed" })] });

    expect(screen.queryByLabelText("Your message")).not.toBeOnTheScreen();
    expect(getButton("Reopen case")).toBeEnabled();
  });
});

describe("replies", () => {
  beforeEach(() => jest.mocked(Linking.openURL).mockResolvedValue(true));

  it("ends each one with the disclaimer", async () => {
    await renderConversation({
      messages: [buildUserMessage(), buildAssistantMessage(), buildAssistantMessage({ id: "message-3" })],
    });

    expect(screen.getAllByText(/^This does not replace official advice/)).toHaveLength(2);
  });

  it("shows one that a live event announces", async () => {
    const messages = [buildUserMessage()];
    await renderConversation({ messages });
    messages.push(buildAssistantMessage());

    await dispatchEvent(() =>
      FakeWebSocket.latest.onmessage({ data: '{"type":"messages_changed","caseId":"case-1"}' }),
    );

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it("opens the Term sheet from a chip", async () => {
    await renderReply({ termRefs: ["tax_notice", "unknown_term"] });

    await pressButton("Avis d’imposition");

    expect(screen.getByText("Your yearly bill. Landlords ask for it.")).toBeOnTheScreen();
    expect(screen.getByText("« Joignez votre avis. »")).toBeOnTheScreen();
  });

  it("opens an official source", async () => {
    await renderReply({ sources: [SOURCE] });

    await pressButton("Example Office · updated 10/04/2026");
    await pressButton("Declaring your income");

    expect(Linking.openURL).toHaveBeenCalledWith("https://office.example/declare");
  });

  it("dials the help service of a referral", async () => {
    await renderReply({ referral: { reason: "legal_dispute", helpServiceCodes: ["legal_aid"] } });

    await pressButton("Call 01 99 00 12 34");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:0199001234");
  });

  it("shows an error, not the empty state, when they fail to load", async () => {
    apiMock.onGet(MESSAGES_URL).reply(404, { code: "not_found" });

    await renderConversation();

    expect(screen.getByText("This did not load")).toBeOnTheScreen();
    expect(screen.queryByText("What is your situation?")).not.toBeOnTheScreen();
  });
});
