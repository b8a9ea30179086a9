import { encryptedStorage } from "@/lib/storage/encryptedStorage";
import { useConversationStore } from "@/lib/store/conversationStore";
import { getDraft } from "@/lib/store/draftStore";
import { useLetterDraftStore } from "@/lib/store/letterDraftStore";
import { usePreferencesStore } from "@/lib/store/preferencesStore";
import { usePromptStore } from "@/lib/store/promptStore";
import { flushOutbox } from "@/lib/sync/flushOutbox";

import { apiMock } from "../support/api";
import { reloadFromStorage, startTestSession } from "../support/session";

// These rows are on users' phones. When a store changes shape, add a migration and leave them as they are.

async function openRow(key, json) {
  const services = await startTestSession();
  await encryptedStorage.setItem(key, json);
  await reloadFromStorage(services);
}

it("replays a version 1 outbox", async () => {
  apiMock.onAny().reply(200, {});
  await openRow(
    "users/user-1/outbox",
    `{"version":1,"state":{"rejectedEdits":[],"pendingEdits":[
      {"type":"step","caseId":"c","recordId":"s","label":"Step",
       "body":{"done":true,"updatedAt":"2027-01-08T09:00:00Z"}},
      {"type":"fieldAnswer","caseId":"c","recordId":"a","label":"Code postal",
       "body":{"value":"75011","confirmed":true,"updatedAt":"2027-01-08T09:00:00Z"}},
      {"type":"dossierEntry","recordId":"address.city","label":"Town","isDeletion":false,
       "body":{"group":"address","label":"Town","value":"Paris","sensitive":false,"updatedAt":"2027-01-08T09:00:00Z"}},
      {"type":"dossierEntry","recordId":"bank.iban","label":"IBAN","isDeletion":true,
       "body":{"group":"bank","label":"IBAN","value":"","sensitive":true,"updatedAt":"2027-01-08T09:00:00Z"}},
      {"type":"scanBox","scanId":"f","boxNumber":2,"recordId":"f/2","label":"Nom",
       "body":{"done":true,"value":null,"updatedAt":"2027-01-08T09:00:00Z"}}
    ]}}`,
  );

  await flushOutbox();

  expect(Array.from(apiMock.history, ({ method, url }) => `${method} ${url}`)).toEqual([
    "patch /steps/s",
    "put /field-answers/a",
    "put /dossier/address.city",
    "delete /dossier/bank.iban",
    "put /scans/f/boxes/2",
  ]);
});

it("opens version 1 conversations", async () => {
  await openRow(
    "users/user-1/conversations",
    '{"version":1,"state":{"newCaseId":"n","unsentMessages":[{"id":"m","caseId":"c","text":"Hello"}]}}',
  );

  expect(useConversationStore.getState()).toMatchObject({ newCaseId: "n", unsentMessages: [{ text: "Hello" }] });
});

it("opens version 1 drafts", async () => {
  await openRow("users/user-1/drafts", '{"version":1,"state":{"drafts":{"c":"Hello"}}}');

  expect(getDraft("c")).toBe("Hello");
});

it("opens version 1 letter drafts", async () => {
  await openRow(
    "users/user-1/letterDrafts",
    '{"version":1,"state":{"c":{"payment_delay":{"typedValues":{"amount":"80"},"editedBody":"Merci."}}}}',
  );

  expect(useLetterDraftStore.getState().c.payment_delay).toEqual({
    typedValues: { amount: "80" },
    editedBody: "Merci.",
  });
});

it("opens version 1 prompts", async () => {
  await openRow(
    "users/user-1/prompts",
    '{"version":1,"state":{"isPlanOfferDismissed":true,"hasAskedForReminders":true,"dismissedPlanKeys":["visa/null"]}}',
  );

  expect(usePromptStore.getState()).toMatchObject({
    isPlanOfferDismissed: true,
    hasAskedForReminders: true,
    dismissedPlanKeys: ["visa/null"],
  });
});

it("opens version 1 preferences", async () => {
  await openRow("preferences", '{"version":1,"state":{"language":"fr","appearance":"dark","clockOffsetMs":5000}}');

  await usePreferencesStore.persist.rehydrate();

  expect(usePreferencesStore.getState()).toMatchObject({ language: "fr", appearance: "dark", clockOffsetMs: 5000 });
});
