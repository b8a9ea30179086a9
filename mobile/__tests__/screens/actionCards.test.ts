import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "../support/api";
import { getButton, pressButton } from "../support/interactions";
import { buildAction, buildAssistantMessage, buildCase, buildDraftCase, buildUserMessage } from "../support/records";
import { renderApp } from "../support/renderApp";

function renderAction(type, payload, options = {}) {
  const action = buildAction(type, payload);
  apiMock
    .onPut("/messages/message-2/actions/0/done")
    .reply(200, buildAssistantMessage({ actions: [{ ...action, done: true }] }));
  const messages = [buildUserMessage(), buildAssistantMessage({ actions: [action] })];
  return renderApp("/cases/case-1", { cases: [buildDraftCase()], messages, ...options });
}

it("starts a procedure and opens its guide", async () => {
  apiMock.onPost("/cases/case-1/procedure").reply(200, buildCase());
  await renderAction("start_procedure", { procedureCode: "income_tax", existingCaseId: null });

  await pressButton("Start procedure");

  expect(screen.getByText("In progress")).toBeOnTheScreen();
  expect(getButton("Next step")).toHaveTextContent(/Fill in the return/);
});

it("adds the value that it shows to the dossier", async () => {
  await renderAction("add_to_dossier", { dossierKey: "address.postcode", value: "75011" });

  await pressButton("Suggested action · 75011");

  expect(listRequestBodies("put", "/dossier/address.postcode")).toMatchObject([{ value: "75011" }]);
});

it("marks a step done", async () => {
  await renderAction("mark_step_done", { stepId: "step-1" }, { cases: [buildCase()] });

  await pressButton("Mark step done");

  expect(screen.getByText("1 of 2 steps done")).toBeOnTheScreen();
});

it("sets a deadline, once", async () => {
  await renderAction("set_deadline", { deadline: "2027-05-20" });

  await pressButton("Set deadline");

  expect(screen.getByText("Due 20/05/2027")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Set deadline" })).not.toBeOnTheScreen();
});

it.each([
  ["Open Form Lens", "open_form_lens", { formCode: null }, "/form-lens"],
  ["Write a letter", "write_letter", { letterTemplateCode: "payment_delay" }, "/cases/case-1/letters/payment_delay"],
])("navigates from %s", async (label, type, payload, expected) => {
  const { getPathname } = await renderAction(type, payload);

  await pressButton(label);

  expect(getPathname()).toBe(expected);
});

it("stays available when the action fails", async () => {
  apiMock.onPatch("/cases/case-1").networkError();
  await renderAction("set_deadline", { deadline: "2027-05-20" });

  await pressButton("Set deadline");

  expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
  expect(getButton("Set deadline")).toBeEnabled();
});
