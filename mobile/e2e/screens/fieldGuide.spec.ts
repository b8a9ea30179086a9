import type { CaseDetailResponse } from "@/lib/api/generated";

import { test } from "./support/fixtures";
import { getRecord } from "./support/records";

function getFieldPath({ id, fieldAnswers }: CaseDetailResponse, fieldId: string): string {
  const answer = getRecord(fieldAnswers, "fieldId", fieldId);
  return `/cases/${id}/steps/${answer.stepId}?answerId=${answer.id}`;
}

test("field guide pages", async ({ page, api, startApp, app, t }) => {
  const taxCase = await api.startProcedure("first_tax_return");
  const housingCase = await api.startProcedure("housing_aid");
  await startApp(`/cases/${taxCase.id}/steps/${getRecord(taxCase.steps, "code", "check_tax_residence").id}`);
  await app.captureScreen("field-guide-step", t("steps.ask"));

  await app.openRoute(getFieldPath(taxCase, "2042.postcode"));
  await app.captureScreen("field-guide-prefilled", t("fields.fromDossier"));

  await page.getByRole("textbox").fill("750");
  await app.captureScreen("field-guide-invalid", t("validation.issues.invalid_postcode"));

  await app.openRoute(getFieldPath(taxCase, "2042.marital_status"));
  await app.captureScreen("field-guide-choice", page.getByRole("radiogroup"));

  await app.openRoute(getFieldPath(taxCase, "2042.salary"));
  await app.captureScreen("field-guide-empty", page.getByRole("textbox"));

  await app.openRoute(getFieldPath(housingCase, "caf_rent_certificate.rent"));
  await app.captureScreen("field-guide-third-party", t("fields.filledBy.landlord"));

  await app.openRoute(getFieldPath(taxCase, "2042.iban"));
  await app.captureScreen("field-guide-sensitive", page.getByLabel(t("fields.masked")));

  await app.pressButton(t("common.next"));
  await app.captureScreen("field-guide-summary", t("fields.answers"), { fullHeight: true });
});
