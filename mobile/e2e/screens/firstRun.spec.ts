import { test } from "./support/fixtures";

test.use({ hasSampleData: false });

test("empty account", async ({ startApp, app, t }) => {
  await startApp();
  await app.captureScreen("home-empty", t("home.empty"), { fullHeight: true });

  await app.pressButton(t("home.newConversation"));
  await app.captureScreen("chat-empty", t("chat.situations.title"));

  await app.openRoute("/deadlines");
  await app.captureScreen("deadlines-empty", t("deadlines.emptyTitle"));

  await app.openRoute("/dossier");
  await app.captureScreen("dossier-empty", t("dossier.emptyTitle"));

  await app.openRoute("/plan");
  await app.captureScreen("plan-unanswered", t("plan.readGuide"));

  await app.pressButton(t("plan.changeAnswers"));
  await app.captureScreen("plan-question-choice", t("fields.skip"));

  await app.pressButton(t("fields.skip"));
  await app.pressButton(t("fields.skip"));
  await app.captureScreen("plan-question-date", t("common.back"));
});
