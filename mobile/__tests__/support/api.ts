import MockAdapter from "axios-mock-adapter";

import { httpClient } from "@/lib/api/httpClient";

import { CATALOG_RESPONSE } from "./catalog";
import { buildEntry, USER } from "./records";

/** Answers every request of the app. A route without a handler answers 404. */
export const apiMock = new MockAdapter(httpClient);

beforeEach(() => apiMock.reset());

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function listRequestBodies(method, url) {
  return apiMock.history[method].filter((request) => request.url === url).map(({ data }) => JSON.parse(data ?? "null"));
}

/** The URLs of all requests other than GET, in order. */
export function listWriteUrls() {
  return apiMock.history.filter(({ method }) => method !== "get").map(({ url }) => url);
}

/** Serves one account's records. A handler that the test registered earlier takes precedence. */
export function mockAccount({ cases = [], messages = [], entries = [], scans = [], planItems = [] }) {
  apiMock.onGet(/^\/me$/).reply(200, USER);
  apiMock.onGet(/^\/catalog$/).reply(200, CATALOG_RESPONSE);
  apiMock.onGet(/^\/dossier$/).reply(200, buildPage(entries));
  apiMock.onGet(/^\/arrival-plan$/).reply(200, { items: planItems });
  apiMock.onGet(/^\/cases$/).reply(() => [200, buildPage(cases)]);
  apiMock.onGet(/^\/cases\/[^/]+$/).reply(({ url }) => findRecord(cases, url));
  apiMock.onGet(/^\/cases\/[^/]+\/messages$/).reply(() => [200, buildPage([...messages].reverse())]);
  apiMock
    .onGet(/^\/scans$/)
    .reply(({ params }) => [200, buildPage(scans.filter(({ caseId }) => caseId === params.caseId))]);
  apiMock.onGet(/^\/scans\/[^/]+$/).reply(({ url }) => findRecord(scans, url));

  const steps = cases.flatMap((caseDetail) => caseDetail.steps);
  const answers = cases.flatMap((caseDetail) => caseDetail.fieldAnswers);
  apiMock.onPatch(/^\/cases\//).reply((request) => updateRecord(cases, request));
  apiMock.onPatch(/^\/scans\//).reply((request) => updateRecord(scans, request));
  apiMock.onPatch(/^\/steps\//).reply((request) => updateRecord(steps, request));
  apiMock.onPut(/^\/field-answers\//).reply((request) => updateRecord(answers, request));
  apiMock.onPut(/^\/dossier\//).reply(({ url, data }) => [200, buildEntry(getRecordId(url), "", JSON.parse(data))]);
  apiMock.onDelete(/^\/dossier\//).reply(({ url }) => [200, buildEntry(getRecordId(url), "", { deleted: true })]);
  apiMock.onPost(/^\/attachments$/).reply(201);
}

function getRecordId(url) {
  return url.split("/")[2];
}

function findRecord(records, url) {
  const record = records.find(({ id }) => id === getRecordId(url));
  return record ? [200, record] : [404, { code: "not_found" }];
}

function updateRecord(records, { url, data }) {
  const [status, body] = findRecord(records, url);
  return [status, status === 200 ? Object.assign(body, JSON.parse(data)) : body];
}

/** A reply that stays pending until the test calls `sendReply`. */
export function createDeferredReply() {
  let sendReply;
  const reply = new Promise((resolve) => {
    sendReply = (status, body) => resolve([status, body]);
  });
  return { waitForReply: () => reply, sendReply };
}
