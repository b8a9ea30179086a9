import { screen } from "@testing-library/react-native";

import * as procedureOverviewModule from "@/components/guides/ProcedureOverview";

import { apiMock } from "../support/api";
import { FakeWebSocket } from "../support/FakeWebSocket";
import { advanceTime, dispatchEvent, getButton, pressButton, setOnline, typeText } from "../support/interactions";
import { USER } from "../support/records";
import { renderApp } from "../support/renderApp";
import { listRowKeys } from "../support/storedRows";

describe("launch", () => {
  it("waits for a connection when nothing is cached", async () => {
    await renderApp("/", { isOnline: false });
    expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();

    await setOnline(true);

    expect(getButton("New conversation")).toBeEnabled();
  });

  it("can be repeated after the keychain fails", async () => {
    const { services, relaunchApp } = await renderApp("/");
    services.keychain.getItem.mockRejectedValueOnce(new Error("Keychain is locked"));
    await relaunchApp("/");

    await pressButton("Back to the app");

    expect(getButton("New conversation")).toBeEnabled();
  });

  it.each([
    ["/guides", "/catalog"],
    ["/dossier", "/dossier"],
    ["/deadlines", "/cases"],
    ["/plan", "/arrival-plan"],
    ["/scans/scan-1", "/scans/scan-1"],
  ])("on %s shows the error and Retry when %s fails", async (url, apiUrl) => {
    apiMock.onGet(apiUrl).reply(500, { code: "internal_error" });

    await renderApp(url);
    await advanceTime(5000);

    expect(screen.getByText("Something went wrong on our side. Try again.")).toBeOnTheScreen();
    expect(getButton("Retry")).toBeEnabled();
  });

  it.each([
    "/unknown",
    "/topics/unknown",
    "/procedures/unknown",
    "/documents/unknown",
    "/entries/edit?entryKey=unknown",
    "/cases/case-1/letters/unknown",
  ])("leads from %s to Home", async (url) => {
    await renderApp(url);

    await pressButton("Go to Home");

    expect(getButton("New conversation")).toBeOnTheScreen();
  });
});

describe("a screen that throws", () => {
  let overviewSpy;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    overviewSpy = jest.spyOn(procedureOverviewModule, "ProcedureOverview").mockImplementation(() => {
      throw new RangeError("Cannot render 8 rue Oberkampf");
    });
  });

  afterEach(() => overviewSpy.mockRestore());

  it("is reported without its message", async () => {
    const { services } = await renderApp("/procedures/income_tax");

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(services.crashReporter.recordError.mock.lastCall[0].message).toBe("RangeError");
  });

  it("has a way back to Home, although it would throw again", async () => {
    await renderApp("/");
    await pressButton("Search");
    await typeText("A procedure or a French word", "income");
    await pressButton("First income tax return");

    await pressButton("Back to the app");

    expect(getButton("New conversation")).toBeOnTheScreen();
  });

  it("has a way back to Home when a link opened it", async () => {
    await renderApp("/procedures/income_tax");

    await pressButton("Back to the app");

    expect(getButton("New conversation")).toBeOnTheScreen();
  });
});

describe("a session that the server ends", () => {
  async function endSession(code) {
    apiMock.resetHandlers();
    apiMock.onAny().reply(401, { code });
    await dispatchEvent(() => FakeWebSocket.latest.onclose({ code: 4401 }));
  }

  it("keeps the draft for the next sign-in after session_expired", async () => {
    await renderApp("/");
    await typeText("Your message", "Half a question");

    await endSession("session_expired");

    expect(screen.getByText("Your session ended. Sign in again: your changes are kept.")).toBeOnTheScreen();
    expect(await listRowKeys("users/")).toContain(`users/${USER.id}/drafts`);
  });

  it("wipes the phone after account_deleted", async () => {
    await renderApp("/");
    await typeText("Your message", "Half a question");

    await endSession("account_deleted");

    expect(getButton("Continue with Google")).toBeOnTheScreen();
    expect(await listRowKeys("users/")).toEqual([]);
  });

  it("closes an open confirmation", async () => {
    await renderApp("/settings");
    await pressButton("Sign out");

    await endSession("session_expired");

    expect(screen.queryByText("Sign out?")).not.toBeOnTheScreen();
  });
});

describe("live updates", () => {
  it("send the token in the first frame, not in the URL", async () => {
    await renderApp("/");

    FakeWebSocket.latest.onopen();

    expect(FakeWebSocket.latest.url).toBe("wss://api.pasapas.test/events");
    expect(FakeWebSocket.latest.send).toHaveBeenCalledWith('{"sessionToken":"session-token-1"}');
  });

  it("reconnect after the socket drops", async () => {
    await renderApp("/");
    const firstSocket = FakeWebSocket.latest;

    firstSocket.onclose({ code: 1006 });
    await advanceTime(2000);

    expect(FakeWebSocket.latest).not.toBe(firstSocket);
  });
});
