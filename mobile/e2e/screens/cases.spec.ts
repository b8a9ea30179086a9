import type { StepResponse } from "@/lib/api/generated";

import { formatRelativeDate } from "./support/dates";
import { test } from "./support/fixtures";
import type { ApiClient } from "../support/apiClient";

async function completeSteps(api: ApiClient, steps: StepResponse[]): Promise<void> {
  for (const { id } of steps)
    await api.sendJson("PATCH", `/steps/${id}`, { done: true, updatedAt: new Date().toISOString() });
}

test("case in progress", async ({ api, startApp, app, t }) => {
  const { id, steps } = await api.startProcedure("first_tax_return");
  await completeSteps(api, steps.slice(0, 2));
  await api.updateCase(id, { deadline: formatRelativeDate(14) });
  await startApp(`/cases/${id}/steps`);
  await app.captureScreen("case-in-progress", t("steps.openFieldGuide"), { fullHeight: true });

  await app.pressButton(t("case.menu"));
  await app.captureScreen("case-menu", t("case.delete"));
  await app.captureSheet("case-delete", t("case.delete"));

  await app.pressButton(t("review.title"));
  await app.captureScreen("case-review", t("review.openFirstProblem"), { fullHeight: true });

  await app.openRoute(`/cases/${id}/edit`);
  await app.fillField(t("case.deadlineLabel"), "31/02/2027");
  await app.captureScreen("case-edit", t("validation.issues.invalid_date"));
  await app.captureSheet("case-edit-discard", t("header.close"));
});

test("case from ready to closed", async ({ api, startApp, app, t }) => {
  const { id, steps } = await api.startProcedure("carte_vitale");
  await completeSteps(api, steps);
  await startApp(`/cases/${id}/steps`);
  await app.captureScreen("case-ready", t("review.open"));

  await app.pressButton(t("review.open"));
  await app.pressButton(t("case.markSubmitted"));
  await app.fillField(t("submission.reference"), "1A 234 567 8901 2");
  await app.pressButton(t("submission.inOneMonth"));
  await app.captureScreen("case-submission", t("submission.dateHint"), { fullHeight: true });

  await app.pressButton(t("case.markSubmitted"));
  await app.captureScreen("case-submitted", t("guides.afterSubmission"));

  await api.send("POST", `/cases/${id}/closure`);
  await app.captureScreen("case-closed", t("case.reopen"));

  await app.pressButton(t("case.openConversation"));
  await app.captureScreen("chat-closed", t("case.reopen"));
});

test("cases whose steps are undecided", async ({ api, startApp, app, t }) => {
  const draftCase = await api.createCase();
  const vehicleCase = await api.startProcedure("vehicle_registration");
  await startApp(`/cases/${draftCase.id}/steps`);
  await app.captureScreen("case-draft", t("steps.none"));

  await app.openRoute(`/cases/${vehicleCase.id}/steps`);
  await app.captureScreen("case-variant-question", t("steps.variantQuestion"));
});
