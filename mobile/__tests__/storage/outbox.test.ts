import { buildCaseQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { saveAnswer, setStepDone } from "@/lib/cases/caseEdits";
import { startSession, suspendSession } from "@/lib/session/lifecycle";
import { useOutboxStore } from "@/lib/store/outboxStore";
import { flushOutbox } from "@/lib/sync/flushOutbox";

import { apiMock, createDeferredReply, listRequestBodies } from "../support/api";
import { buildAnswer, buildCase, buildStep, OTHER_SESSION, SESSION } from "../support/records";
import { flushPromises, reloadFromStorage, startTestSession } from "../support/session";

const ANSWER_URL = "/field-answers/answer-postcode";
const STEP_URL = "/steps/step-1";

let services;

function savePostcode(text) {
  saveAnswer(buildAnswer(), text, true);
}

/** Starts a flush, and returns once the answer's request is waiting for its reply. */
async function startPendingFlush() {
  const { waitForReply, sendReply } = createDeferredReply();
  apiMock.onPut(ANSWER_URL).replyOnce(waitForReply);
  const flush = flushOutbox();
  await flushPromises();
  return { flush, sendReply };
}

beforeEach(async () => {
  services = await startTestSession();
  apiMock.onPatch(STEP_URL).reply(200, buildStep({ done: true }));
});

it("sends only the last edit of a record", async () => {
  apiMock.onPut(ANSWER_URL).reply(200, buildAnswer());
  ["7", "750", "75011"].forEach(savePostcode);

  await flushOutbox();

  expect(listRequestBodies("put", ANSWER_URL)).toMatchObject([{ value: "75011" }]);
  expect(useOutboxStore.getState().pendingEdits).toEqual([]);
});

it("sends an edit once when two flushes overlap", async () => {
  setStepDone(buildStep(), true);

  await Promise.all([flushOutbox(), flushOutbox()]);

  expect(apiMock.history.patch).toHaveLength(1);
});

it("caches the stored record when another device wrote later", async () => {
  const { queryKey } = buildCaseQuery("case-1");
  queryClient.setQueryData(queryKey, buildCase());
  apiMock.onPut(ANSWER_URL).reply(200, buildAnswer({ value: "69003" }));
  savePostcode("75011");

  await flushOutbox();

  expect(queryClient.getQueryData(queryKey).fieldAnswers[0].value).toBe("69003");
});

it.each([404, 409, 422])("sets aside an edit rejected with %i, and sends the rest", async (status) => {
  apiMock.onPut(ANSWER_URL).reply(status);
  savePostcode("75011");
  setStepDone(buildStep(), true);

  await flushOutbox();

  expect(useOutboxStore.getState()).toMatchObject({ pendingEdits: [], rejectedEdits: [{ body: { value: "75011" } }] });
});

it.each([408, 429, 500, 503])("keeps an edit that fails with %i, and sends the rest", async (status) => {
  apiMock.onPut(ANSWER_URL).reply(status);
  savePostcode("75011");
  setStepDone(buildStep(), true);

  await expect(flushOutbox()).rejects.toThrow(String(status));

  expect(useOutboxStore.getState()).toMatchObject({ pendingEdits: [{ body: { value: "75011" } }], rejectedEdits: [] });
});

it("stops at the first network failure, and keeps every edit", async () => {
  apiMock.onPut(ANSWER_URL).networkError();
  savePostcode("75011");
  setStepDone(buildStep(), true);

  await expect(flushOutbox()).rejects.toThrow("Network Error");

  expect(useOutboxStore.getState().pendingEdits).toHaveLength(2);
});

it.each([200, 422])("keeps an edit made during a flush that ends with %i", async (status) => {
  savePostcode("75011");
  const { flush, sendReply } = await startPendingFlush();

  savePostcode("69003");
  sendReply(status, buildAnswer());
  await flush;

  expect(useOutboxStore.getState()).toMatchObject({ pendingEdits: [{ body: { value: "69003" } }], rejectedEdits: [] });
});

it("keeps the edit in flight when the app is killed", async () => {
  savePostcode("75011");
  const { flush, sendReply } = await startPendingFlush();

  await reloadFromStorage(services);

  expect(useOutboxStore.getState().pendingEdits).toMatchObject([{ body: { value: "75011" } }]);
  sendReply(500);
  await Promise.allSettled([flush]);
});

it("replays edits after the same account signs in again", async () => {
  setStepDone(buildStep(), true);
  await suspendSession(services);
  await startSession(services, { ...SESSION, token: "renewed-token" });

  await flushOutbox();

  expect(apiMock.history.patch).toMatchObject([{ headers: { Authorization: "Bearer renewed-token" } }]);
});

it("sends no edit into an account that signs in during the flush", async () => {
  savePostcode("75011");
  setStepDone(buildStep(), true);
  const { flush, sendReply } = await startPendingFlush();

  await suspendSession(services);
  await startSession(services, OTHER_SESSION);
  sendReply(200, buildAnswer());
  await Promise.allSettled([flush, flushOutbox()]);

  expect(apiMock.history.patch).toEqual([]);
});
