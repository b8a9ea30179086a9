import { formatRelativeDate } from "./support/dates";
import { test } from "./support/fixtures";

const LONG_TITLE = "Renouvellement du titre de séjour de ma belle-mère à la préfecture de Bobigny";
const LONG_SURNAME = "Andrianampoinimerina-Wickramasinghe de la Santísima Trinidad";

test.use({ hasSampleData: false });

test("very long content", async ({ api, startApp, app, t }) => {
  await api.saveEntries({ "identity.birth_surname": LONG_SURNAME, "identity.first_names": "Oluwafunmilayo-Guadalupe" });
  await api.saveEntry(`custom.${"a".repeat(32)}`, `${LONG_TITLE}. `.repeat(4), {
    group: "identity",
    label: LONG_TITLE,
  });
  const { id } = await api.startProcedure("residence_permit_renewal");
  await api.updateCase(id, { title: LONG_TITLE, deadline: formatRelativeDate(-3) });
  await api.sendMessage(id, `${t("chat.situations.second")}. `.repeat(30));

  await startApp();
  await app.captureScreen("long-home", t("home.nextStep"), { fullHeight: true });

  await app.openRoute(`/cases/${id}/steps`);
  await app.captureScreen("long-case", t("case.tools"));

  await app.openRoute(`/cases/${id}`);
  await app.captureScreen("long-chat", t("chat.situations.second"));

  await app.openRoute("/dossier");
  await app.captureScreen("long-dossier", LONG_SURNAME);

  await app.openRoute("/deadlines");
  await app.captureScreen("long-deadlines", t("deadlines.past"), { fullHeight: true });
});
