import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/locators";
import { signIn } from "../support/session";
import { type Answer, answerQuestion, sendMessage } from "../support/userActions";

const IDENTITY_ANSWERS: Answer[] = [
  { question: "Vous déposez une déclaration pour la première fois", option: "Yes" },
  { question: "Monsieur / Madame", option: "Madame" },
  { question: "Nom de naissance", text: "Okafor" },
  { question: "Prénoms", text: "Maya Zoé" },
  { question: "Date de naissance", text: "3/5/1998" },
  { question: "Commune ou pays", text: "Nigeria" },
  { question: "N°", text: "12" },
  { question: "Rue", text: "rue Oberkampf" },
  { question: "Code postal", text: "75 011" },
  { question: "Commune", text: "Paris" },
  { question: "Statut", option: "Propriétaire" },
];
const HOUSEHOLD_ANSWERS: Answer[] = [
  { question: "Situation du foyer fiscal", option: "Célibataire" },
  { question: "Nombre d’enfants" },
  { question: "Année de naissance" },
  { question: "Parent isolé" },
];
const FRENCH_INCOME_ANSWERS: Answer[] = [
  { question: "Traitements et salaires", text: "18 400" },
  { question: "Heures supplémentaires" },
  { question: "Autres revenus imposables" },
  { question: "Pensions, retraites et rentes" },
  { question: "Retenue à la source", text: "320" },
];
const FOREIGN_INCOME_ANSWERS: Answer[] = [
  { question: "Revenus de source étrangère", option: "No" },
  { question: "Comptes ouverts", option: "Yes" },
];
const CONTACT_ANSWERS: Answer[] = [
  { question: "Date du déménagement" },
  { question: "Votre téléphone", text: "06 39 98 12 34" },
  { question: "Votre mél", text: "maya@example.com" },
  { question: "Coordonnées bancaires", text: "fr7630006000011234567890189" },
];

async function completeStep(page: Page, title: string, answers: Answer[] = []): Promise<void> {
  await getButton(page, `Next step ${title}`).click();
  for (const answer of answers) {
    await answerQuestion(page, answer);
    await getButton(page, /^Next$/).click();
  }
  await getButton(page, "Mark step done").click();
}

test("a new user goes from sign-in to a ready first tax return, field by field", async ({ page, email, api }) => {
  test.slow();
  await signIn(page, email);
  await sendMessage(page, "I just arrived and need to declare income");
  await getButton(page, "Start procedure").click();

  await completeStep(page, "Check your tax residence");
  await completeStep(page, "Choose paper or online");
  await completeStep(page, "Fill in your name and address", IDENTITY_ANSWERS);
  await completeStep(page, "Describe your household", HOUSEHOLD_ANSWERS);
  await completeStep(page, "Enter your French income", FRENCH_INCOME_ANSWERS);
  await completeStep(page, "Declare income and accounts abroad", FOREIGN_INCOME_ANSWERS);
  await completeStep(page, "Sign and send your return", CONTACT_ANSWERS);
  await getButton(page, "Review and submit").click();

  await expect(getText(page, "No answer is missing")).toBeVisible();
  await expect.poll(() => api.listCases()).toMatchObject([{ status: "ready" }]);
  expect(await api.getAnswersByFieldId()).toMatchObject({
    "2042.first_names": { value: "Maya Zoé", confirmed: true },
    "2042.birth_date": { value: "03/05/1998", confirmed: true },
    "2042.postcode": { value: "75011", confirmed: true },
    "2042.salary": { value: "18400", confirmed: true },
    "2042.has_foreign_accounts": { value: "yes", confirmed: true },
    "2042.iban": { value: "FR76 3000 6000 0112 3456 7890 189", confirmed: true },
  });
});
