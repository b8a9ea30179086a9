import type { Page } from "@playwright/test";

import { getDateFromToday } from "../support/dates";
import { expect, test } from "../support/fixtures";
import { getButton, getHeading } from "../support/locators";
import { signIn } from "../support/session";
import { type Answer, answerQuestion } from "../support/userActions";

const ARRIVAL_ANSWER = { question: "When did you arrive?", text: getDateFromToday(-7).numeric };

async function buildPlan(page: Page, answers: Answer[]): Promise<void> {
  await getButton(page, "Build my plan").click();
  for (const answer of answers) {
    await answerQuestion(page, answer);
    await getButton(page, /^(Next|See my plan)$/).click();
  }
}

test("a non-EU student's plan starts with a dated visa validation, one tap from its case", async ({
  page,
  email,
  api,
}) => {
  await signIn(page, email);

  await buildPlan(page, [
    { question: "Where is your passport from?", option: "Another country" },
    { question: "What brings you to France?", option: "Studying" },
    ARRIVAL_ANSWER,
    { question: "When does your visa or permit end?", text: getDateFromToday(350).numeric },
    { question: "Who lives with you in France?", option: "Just me" },
    { question: "Where are you living?", option: "I rent" },
    { question: "Do you have a driving licence?", option: "I don’t drive" },
  ]);
  await expect(getHeading(page, "Claim housing aid (APL)")).toBeVisible();
  await getButton(page, "Start procedure").first().click();

  await expect(getButton(page, /^Next step/)).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ procedureCode: "visa_validation", deadline: expect.any(String) }]);
});

test("an EU citizen is never asked about a visa or told to validate one", async ({ page, email }) => {
  await signIn(page, email);

  await buildPlan(page, [
    { question: "Where is your passport from?", option: "EU, EEA or Switzerland" },
    { question: "What brings you to France?", option: "Working for an employer" },
    ARRIVAL_ANSWER,
    { question: "Who lives with you in France?", option: "My partner and children" },
    { question: "Where are you living?", option: "I rent" },
    { question: "Do you have a driving licence?", option: "Licence from the EU or EEA" },
  ]);

  await expect(getHeading(page, "Enrol your child in school")).toBeVisible();
  await expect(getHeading(page, /visa|residence permit/i)).toHaveCount(0);
});
