import { test } from "./support/fixtures";
import { blockRequests, failRequests } from "./support/network";

const REFERRED_MESSAGES = [
  { reason: "urgent", en: "I received an OQTF yesterday", fr: "J’ai reçu une OQTF hier" },
  {
    reason: "legal_dispute",
    en: "The préfecture refused my residence permit",
    fr: "La préfecture a refusé mon titre de séjour",
  },
] as const;

test.use({ hasSampleData: false });

test("assistant replies", async ({ api, startApp, app, t, language }) => {
  const { id } = await api.createCase();
  await api.sendMessage(id, t("chat.situations.first"));
  await startApp(`/cases/${id}`);
  await app.captureScreen("chat-reply", t("actions.start_procedure"), { fullHeight: true });

  for (const message of REFERRED_MESSAGES) {
    const referredCase = await api.createCase();
    await api.sendMessage(referredCase.id, message[language]);
    await app.openRoute(`/cases/${referredCase.id}`);
    await app.captureScreen(`chat-referral-${message.reason.replace("_", "-")}`, t(`referral.${message.reason}`));
  }
});

test("sending a message", async ({ page, api, startApp, app, t }) => {
  const { id } = await api.startProcedure("housing_aid");
  await startApp(`/cases/${id}`);
  await app.captureScreen("chat-follow-ups", t("chat.followUps.title"));

  await failRequests(page, `/cases/${id}/messages`, 503, "assistant_unavailable");
  const unblockRequests = await blockRequests(page, `/cases/${id}/messages`);
  await app.pressButton(t("chat.followUps.second"));
  await app.captureScreen("chat-typing", t("chat.typing"));

  unblockRequests();
  await app.captureScreen("chat-failed", t("errors.codes.assistant_unavailable"));

  await app.fillField(t("chat.inputLabel"), `${"".padEnd(2011, `${t("chat.situations.third")} `)}?`);
  await app.captureScreen("chat-draft-too-long", t("chat.tooLong", { count: 12 }));
});
