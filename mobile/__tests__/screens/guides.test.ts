import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "../support/api";
import { getButton, pressButton, pressControl, setOnline, typeText } from "../support/interactions";
import { buildCase, buildDraftCase, buildEntry, buildPlanItem } from "../support/records";
import { renderApp } from "../support/renderApp";

describe("Guides", () => {
  it("opens a procedure offline, without the way to start it", async () => {
    const { relaunchApp } = await renderApp("/guides");
    await relaunchApp("/guides", { isOnline: false });

    await pressButton("Tax");
    await pressButton("First income tax return");

    expect(screen.getByText("Residents with no tax number.")).toBeOnTheScreen();
    expect(getButton("Start procedure")).toBeDisabled();
  });

  it("shows only the fee that applies, with its source's date", async () => {
    await renderApp("/procedures/residence_permit", { entries: [buildEntry("identity.nationality_group", "eu")] });

    expect(screen.getByText("€12.50")).toBeOnTheScreen();
    expect(screen.getByText("as of 10/04/2026")).toBeOnTheScreen();
    expect(screen.queryByText("Standard fee")).not.toBeOnTheScreen();
  });

  it("resumes the case under way instead of starting another", async () => {
    const { getPathname } = await renderApp("/procedures/income_tax", { cases: [buildCase()] });

    await pressButton("Resume procedure");

    expect(getPathname()).toBe("/cases/case-1/steps");
  });

  it("creates no second case when a failed start is repeated", async () => {
    const cases = [];
    apiMock.onPost("/cases").reply(({ data }) => {
      cases[0] = buildDraftCase(JSON.parse(data));
      return [201, cases[0]];
    });
    apiMock.onPost(/\/procedure$/).networkError();
    await renderApp("/procedures/income_tax", { cases });

    await pressButton("Start procedure");
    await pressButton("Start procedure");

    expect(new Set(listRequestBodies("post", "/cases").map(({ id }) => id)).size).toBe(1);
  });

  it("sorts the glossary in French order", async () => {
    await renderApp("/glossary");

    const terms = screen.getAllByText(/^(Avis|État|Récépissé)/).map(({ props }) => props.children);

    expect(terms).toEqual(["Avis d’imposition", "État des lieux", "Récépissé"]);
  });
});

describe("Search", () => {
  it("suggests what to search for", async () => {
    await renderApp("/search");

    expect(screen.getByText("Search guides and terms")).toBeOnTheScreen();
  });

  it("finds and explains a term offline", async () => {
    await renderApp("/search");
    await setOnline(false);

    await typeText("A procedure or a French word", "recepisse");
    await pressButton("Récépissé");

    expect(screen.getByText("Keep your receipt.")).toBeOnTheScreen();
  });

  it("passes a query without results to the assistant", async () => {
    await renderApp("/search");

    await typeText("A procedure or a French word", "beekeeping");
    await pressButton("Ask the assistant");

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("beekeeping");
  });
});

describe("Arrival plan", () => {
  it("asks a follow-up question that applies", async () => {
    await renderApp("/plan/questions");

    await pressControl("radio", "Another country");
    await pressButton("Next");

    expect(screen.getByRole("heading", { name: "When does your passport expire?" })).toBeOnTheScreen();
  });

  it("saves the answer, skips a question that it rules out, and opens the plan", async () => {
    await renderApp("/plan/questions", { planItems: [buildPlanItem()] });

    await pressControl("radio", "European Union");
    await pressButton("See my plan");

    expect(listRequestBodies("put", "/dossier/identity.nationality_group")).toMatchObject([{ value: "eu" }]);
    expect(screen.getByText("You live in France.")).toBeOnTheScreen();
  });

  it("masks a sensitive choice", async () => {
    await renderApp("/plan/questions", {
      entries: [buildEntry("identity.nationality_group", "eu", { sensitive: true })],
    });

    expect(getButton("Show Nationality")).toBeOnTheScreen();
    expect(screen.queryAllByRole("radio")).toEqual([]);
  });

  it("warns while questions have no answer", async () => {
    await renderApp("/plan");

    expect(screen.getByText(/^Some questions have no answer/)).toBeOnTheScreen();
  });

  it("starts a procedure with its planned deadline", async () => {
    apiMock.onPost("/cases").reply(201, buildDraftCase());
    apiMock.onPatch(/^\/cases\/.+$/).reply(200, buildDraftCase());
    apiMock.onPost(/\/procedure$/).reply(200, buildCase());
    const { getPathname } = await renderApp("/plan", { planItems: [buildPlanItem({ deadline: "2027-05-20" })] });

    await pressButton("Start procedure");

    expect(listRequestBodies("patch", "/cases/case-1")).toEqual([{ deadline: "2027-05-20" }]);
    expect(getPathname()).toBe("/cases/case-1/steps");
  });

  it("counts a dismissed item as done", async () => {
    await renderApp("/plan", { planItems: [buildPlanItem()] });

    await pressButton("Done or not needed");

    expect(screen.getByText("1 of 1 done")).toBeOnTheScreen();
  });
});
