import { formatRelativeDate } from "./support/dates";
import { test } from "./support/fixtures";

test("cases and their deadlines", async ({ api, startApp, app, t }) => {
  await startApp();
  await app.captureScreen("home", t("home.nextStep"), { fullHeight: true });

  await app.pressButton(t("plan.title"));
  await app.captureScreen("plan", t("plan.readGuide"), { fullHeight: true });

  const { id } = await api.startProcedure("residence_permit_renewal");
  await api.updateCase(id, { deadline: formatRelativeDate(-3) });
  await app.openRoute("/deadlines");
  await app.captureScreen("deadlines", t("deadlines.overdue"), { fullHeight: true });

  await app.openRoute("/");
  await app.captureScreen("home-overdue", t("home.nextStep"));
});
