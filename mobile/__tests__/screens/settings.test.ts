import { screen } from "@testing-library/react-native";

import { darkColors } from "@/lib/theme/colors";

import { apiMock, listRequestBodies } from "../support/api";
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  pressSheetButton,
  setOnline,
  typeText,
} from "../support/interactions";
import { USER } from "../support/records";
import { renderApp } from "../support/renderApp";
import { listRowKeys } from "../support/storedRows";

describe("preferences", () => {
  it("switches the interface and the catalog to French", async () => {
    const user = { ...USER };
    apiMock.onGet("/me").reply(() => [200, user]);
    apiMock.onPatch("/me").reply(({ data }) => [200, Object.assign(user, JSON.parse(data))]);
    await renderApp("/settings");

    await pressButton("Language");
    await pressControl("radio", "Français");

    expect(getButton("Langue")).toBeOnTheScreen();
    expect(apiMock.history.get.findLast(({ url }) => url === "/catalog").params).toEqual({ language: "fr" });
  });

  it("keeps the dark appearance across a relaunch", async () => {
    const { relaunchApp } = await renderApp("/settings");
    await pressButton("Appearance");
    await pressControl("radio", "Dark");

    await relaunchApp("/settings");

    expect(screen.getByText("Appearance")).toHaveStyle({ color: darkColors.text });
  });
});

describe("exports", () => {
  it("shares the dossier as JSON", async () => {
    apiMock.onGet("/export").reply(200, { entries: [{ value: "75011" }] });
    const { services } = await renderApp("/settings");

    await pressButton("Export dossier");

    const [{ name, content }] = services.files.shareFile.mock.lastCall;
    expect(name).toBe("pasapas-dossier.json");
    expect(JSON.parse(content)).toEqual({ entries: [{ value: "75011" }] });
  });

  it("shares the archive once it is built", async () => {
    apiMock.onPost("/archives").reply(202, { id: "archive-1" });
    apiMock.onGet("/archives/archive-1").replyOnce(200, { status: "pending" });
    apiMock.onGet("/archives/archive-1").reply(200, { status: "ready" });
    const { services } = await renderApp("/settings");

    await pressButton("Export everything");
    await advanceTime(2000);

    expect(services.files.shareDownload.mock.lastCall[0]).toMatchObject({
      url: "https://api.pasapas.test/archives/archive-1/content",
      headers: { Authorization: "Bearer session-token-1" },
    });
  });

  it("says when the archive could not be built", async () => {
    apiMock.onPost("/archives").reply(202, { id: "archive-1" });
    apiMock.onGet("/archives/archive-1").reply(200, { status: "failed" });
    await renderApp("/settings");

    await pressButton("Export everything");

    expect(screen.getByText("That did not work. Try again.")).toBeOnTheScreen();
  });

  it("are disabled offline", async () => {
    await renderApp("/settings");

    await setOnline(false);

    expect(getButton("Export dossier")).toBeDisabled();
    expect(getButton("Export everything")).toBeDisabled();
  });
});

describe("signing out", () => {
  it("revokes the session and wipes the phone", async () => {
    await renderApp("/settings");

    await pressButton("Sign out");
    await pressSheetButton("Sign out");

    expect(apiMock.history.delete).toMatchObject([
      { url: "/auth/session", headers: { Authorization: "Bearer session-token-1" } },
    ]);
    expect(getButton("Continue with Google")).toBeOnTheScreen();
    expect(await listRowKeys("users/")).toEqual([]);
  });

  it("warns about a change that has not synced", async () => {
    await renderApp("/entries/edit?entryKey=address.city");
    await setOnline(false);
    await typeText("Town", "Lyon");
    await pressButton("Save");
    await pressControl("tab", "Settings");

    await pressButton("Sign out");

    expect(screen.getByText(/^1 change has not synced and will be lost/)).toBeOnTheScreen();
  });
});

describe("Delete my data", () => {
  it("stays disabled until DELETE is typed", async () => {
    await renderApp("/delete-data");

    await typeText("Type DELETE to confirm", "DELET");

    expect(getButton("Delete everything")).toBeDisabled();
  });

  it("wipes the phone and returns to Welcome", async () => {
    apiMock.onPost("/me/deletion").reply(202);
    await renderApp("/delete-data");

    await typeText("Type DELETE to confirm", "DELETE");
    await pressButton("Delete everything");

    expect(listRequestBodies("post", "/me/deletion")).toEqual([{ confirmation: "DELETE" }]);
    expect(getButton("Continue with Google")).toBeOnTheScreen();
    expect(await listRowKeys("users/")).toEqual([]);
  });

  it("stays signed in, and says so, when the request fails", async () => {
    apiMock.onPost("/me/deletion").networkError();
    const { getPathname } = await renderApp("/delete-data");

    await typeText("Type DELETE to confirm", "DELETE");
    await pressButton("Delete everything");

    expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
    expect(getPathname()).toBe("/delete-data");
  });
});
