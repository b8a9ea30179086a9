import { screen } from "@testing-library/react-native";

import { lightColors } from "@/lib/theme/colors";

import { apiMock, createDeferredReply, listRequestBodies } from "../support/api";
import { advanceTime, getButton, pressButton } from "../support/interactions";
import { buildCase, buildDraftCase, buildEntry, SESSION, USER } from "../support/records";
import { renderApp } from "../support/renderApp";
import { buildLetterScan } from "../support/scans";

const EMPTY_STATE = "No cases yet – describe your situation to start";
const CREATE_ACTIONS = ["New conversation", "Form Lens", "Letter Lens"];

describe("Welcome", () => {
  it("signs in with Google and opens an empty Home", async () => {
    apiMock.onPost("/auth/google").reply(200, { sessionToken: SESSION.token, user: USER });
    await renderApp("/", { isSignedIn: false });

    await pressButton("Continue with Google");

    expect(listRequestBodies("post", "/auth/google")).toEqual([{ idToken: "google-id-token", language: "en" }]);
    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
    for (const name of CREATE_ACTIONS) expect(getButton(name)).toBeEnabled();
  });

  it("shows a toast and stays when the server refuses the token", async () => {
    apiMock.onPost("/auth/google").reply(401, { code: "invalid_id_token" });
    await renderApp("/", { isSignedIn: false });

    await pressButton("Continue with Google");

    expect(screen.getByText("Sign-in did not work. Try again.")).toBeOnTheScreen();
    expect(getButton("Continue with Google")).toBeEnabled();
  });

  it("names the connection when the server is unreachable", async () => {
    apiMock.onPost("/auth/google").networkError();
    await renderApp("/", { isSignedIn: false, isOnline: false });

    await pressButton("Continue with Google");

    expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
  });

  it("shows no error when the user cancels", async () => {
    const { services } = await renderApp("/", { isSignedIn: false });
    services.googleSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton("Continue with Google");

    expect(apiMock.history.post).toEqual([]);
    expect(screen.queryByText("Sign-in did not work. Try again.")).not.toBeOnTheScreen();
  });

  it("switches to French before sign-in", async () => {
    await renderApp("/", { isSignedIn: false });

    await pressButton("Français");

    expect(getButton("Continuer avec Google")).toBeOnTheScreen();
  });

  it("opens the privacy page before sign-in", async () => {
    await renderApp("/", { isSignedIn: false });

    await pressButton("Privacy");

    expect(screen.getByRole("heading", { name: "What the assistant receives" })).toBeOnTheScreen();
  });

  it("replaces a link to a signed-in screen", async () => {
    await renderApp("/dossier", { isSignedIn: false });

    expect(screen.getByText(/^Pas à Pas does not replace official advice/)).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("shows a case's title, procedure, status and next step", async () => {
    await renderApp("/", { cases: [buildCase()] });

    expect(getButton("Next: Fill in the return")).toHaveTextContent(
      /My tax return.*First income tax return · In progress/,
    );
  });

  it("continues the case with the earliest deadline", async () => {
    const cases = [buildCase({ deadline: "2027-05-01" }), buildCase({ id: "case-2", deadline: "2027-02-01" })];
    const { getPathname } = await renderApp("/", { cases });

    await pressButton("Your next step");

    expect(getPathname()).toBe("/cases/case-2/steps");
  });

  it.each([
    ["2027-01-23", "14 days left", lightColors.warning],
    ["2027-01-12", "3 days left", lightColors.onStatus],
    ["2027-01-08", "overdue – check with the office", lightColors.onStatus],
  ])("badges the deadline %s as %s", async (deadline, label, color) => {
    await renderApp("/", { cases: [buildDraftCase({ deadline })] });

    expect(screen.getByText(label)).toHaveStyle({ color });
  });

  it("leaves a sensitive first name out of the greeting", async () => {
    await renderApp("/", { entries: [buildEntry("identity.first_names", "Ana", { sensitive: true })] });

    expect(screen.getByText("Good morning")).toBeOnTheScreen();
  });

  it("lists a scan that is not saved to a case", async () => {
    await renderApp("/", { scans: [buildLetterScan()] });

    expect(getButton("Letter from the tax office")).toHaveTextContent(/Due 11\/01\/2027/);
  });

  it("remembers that the arrival plan offer was dismissed", async () => {
    const { relaunchApp } = await renderApp("/");
    await pressButton("Not now");

    await relaunchApp("/");

    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
    expect(screen.queryByText("Your arrival plan")).not.toBeOnTheScreen();
  });

  it("shows cached cases offline, with a banner and disabled create actions", async () => {
    const { relaunchApp } = await renderApp("/", { cases: [buildDraftCase()] });

    await relaunchApp("/", { isOnline: false });

    expect(screen.getByText("My tax return")).toBeOnTheScreen();
    expect(screen.getByText("Offline. You can still read and edit.")).toBeOnTheScreen();
    for (const name of CREATE_ACTIONS) expect(getButton(name)).toBeDisabled();
  });

  it("shows a skeleton, not the empty state, while cases load", async () => {
    apiMock.onGet("/cases").reply(createDeferredReply().waitForReply);

    await renderApp("/");

    expect(screen.getByRole("progressbar", { name: "Loading…" })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_STATE)).not.toBeOnTheScreen();
  });

  it("offers Retry when cases fail to load", async () => {
    const listCases = jest.fn().mockReturnValue([500, { code: "internal_error" }]);
    apiMock.onGet("/cases").reply(listCases);
    await renderApp("/");
    await advanceTime(5000);
    listCases.mockReturnValue([200, { items: [buildDraftCase()], nextCursor: null }]);

    await pressButton("Retry");

    expect(screen.getByText("My tax return")).toBeOnTheScreen();
  });
});
