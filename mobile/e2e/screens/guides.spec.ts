import { test } from "./support/fixtures";

test("browsing and searching the guides", async ({ startApp, app, t }) => {
  await startApp("/guides");
  await app.captureScreen("guides", t("guides.byTopic"));

  await app.pressButton(t("guides.topics.tax"));
  await app.captureScreen("guides-topic", t("guides.topics.tax"));

  await app.openRoute("/procedures/residence_permit_renewal");
  await app.captureScreen("guides-procedure", t("guides.exclusions"), { fullHeight: true });
  await app.captureSheet("guides-sources", t("sources.updated", { date: "" }));

  await app.openRoute("/glossary");
  await app.captureScreen("guides-glossary", t("guides.glossary"));

  await app.pressButton(t("search.title"));
  await app.captureScreen("search-empty", t("search.emptyTitle"));

  await app.fillField(t("search.placeholder"), "récépissé");
  await app.captureScreen("search-results", t("guides.terms"));
  await app.captureSheet("search-term", "récépissé");

  await app.fillField(t("search.placeholder"), "xylophone");
  await app.captureScreen("search-no-result", t("search.noResultTitle"));
});
