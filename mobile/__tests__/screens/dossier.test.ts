import { screen } from "@testing-library/react-native";

import { apiMock, createDeferredReply, listRequestBodies, listWriteUrls } from "../support/api";
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  pressSheetButton,
  setAppState,
  setOnline,
  typeText,
} from "../support/interactions";
import { buildEntry, IBAN } from "../support/records";
import { renderApp } from "../support/renderApp";

const POSTCODE_EDITOR = "/entries/edit?entryKey=address.postcode";
const POSTCODE_URL = "/dossier/address.postcode";
const POSTCODE_ENTRY = buildEntry("address.postcode", "75011");

async function savePostcode(text) {
  await typeText("Postcode", text);
  await pressButton("Save");
}

describe("entries", () => {
  it("adds one from the empty state", async () => {
    await renderApp("/dossier");

    await pressButton("Add your address");
    await pressButton("Postcode");
    await savePostcode("75 011");

    expect(getButton("Postcode")).toHaveTextContent(/75011/);
    expect(listRequestBodies("put", POSTCODE_URL)).toMatchObject([{ value: "75011", sensitive: false }]);
  });

  it("keeps an invalid value, with its warning", async () => {
    await renderApp("/dossier", { entries: [POSTCODE_ENTRY] });

    await pressButton("Postcode");
    await savePostcode("7501");

    expect(getButton("7501")).toHaveTextContent(/A French postcode has 5 digits/);
  });

  it("filters the keys on offer", async () => {
    await renderApp("/entries/new");

    await typeText("Search entries", "POST");

    expect(getButton("Postcode")).toBeOnTheScreen();
    expect(screen.queryByText("IBAN")).not.toBeOnTheScreen();
  });

  it("saves a custom entry as sensitive by default", async () => {
    await renderApp("/entries/new");
    await pressButton("Custom entry");

    await typeText("Label", "Door code");
    await typeText("Value", "12A34");
    await pressButton("Save");

    expect(JSON.parse(apiMock.history.put[0].data)).toMatchObject({
      label: "Door code",
      value: "12A34",
      sensitive: true,
    });
  });

  it("deletes one after a confirmation", async () => {
    await renderApp("/dossier", { entries: [POSTCODE_ENTRY] });

    await pressButton("Postcode");
    await pressButton("Delete entry");
    await pressButton("Delete");

    expect(screen.getByText("Write it once")).toBeOnTheScreen();
    expect(apiMock.history.delete).toMatchObject([{ url: POSTCODE_URL }]);
  });

  it.each([
    ["Cancel", "/entries/edit"],
    ["Discard", "/"],
  ])("asks before dropping typed text, and %s leads to %s", async (choice, expected) => {
    const { getPathname } = await renderApp(POSTCODE_EDITOR);
    await typeText("Postcode", "750");

    await pressButton("Close");
    await pressButton(choice);

    expect(getPathname()).toBe(expected);
  });
});

describe("a sensitive entry", () => {
  let screenCapture;

  beforeEach(async () => {
    const { services } = await renderApp("/dossier", { entries: [buildEntry("bank.iban", IBAN, { sensitive: true })] });
    screenCapture = services.screenCapture;
  });

  it("is masked by default", () => {
    expect(screen.getByLabelText("Hidden. Tap to show.")).toBeOnTheScreen();
    expect(screen.queryByText(IBAN, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it("shows on a tap, with screen capture blocked", async () => {
    await pressButton("IBAN");

    expect(screen.getByText(IBAN)).toBeOnTheScreen();
    expect(screenCapture.isBlocked()).toBe(true);
  });

  it.each([
    ["the app switcher opens", () => setAppState("inactive")],
    ["the app goes to the background", () => setAppState("background")],
    ["another tab opens", () => pressControl("tab", "Guides")],
    ["the user hides it", () => pressButton("Hide IBAN")],
  ])("is masked again when %s", async (_description, triggerEvent) => {
    await pressButton("IBAN");

    await triggerEvent();

    expect(screen.queryByText(IBAN, { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(screenCapture.isBlocked()).toBe(false);
  });

  it("stays masked when capture cannot be blocked", async () => {
    screenCapture.prevent.mockRejectedValue(new Error("No current activity"));

    await pressButton("IBAN");

    expect(screen.queryByText(IBAN)).not.toBeOnTheScreen();
  });
});

describe("sync", () => {
  it("sends an offline edit on reconnection", async () => {
    await renderApp(POSTCODE_EDITOR);
    await setOnline(false);
    await savePostcode("69003");
    const offlineUrls = listWriteUrls();

    await setOnline(true);

    expect(offlineUrls).toEqual([]);
    expect(listRequestBodies("put", POSTCODE_URL)).toMatchObject([{ value: "69003" }]);
  });

  it("retries after a server error", async () => {
    apiMock.onPut(POSTCODE_URL).replyOnce(503);
    await renderApp(POSTCODE_EDITOR);
    await savePostcode("69003");

    await advanceTime(20_000);

    expect(listWriteUrls()).toEqual([POSTCODE_URL, POSTCODE_URL]);
  });

  it.each([503, 404])("sends no message after marking an entry sensitive failed with %i", async (status) => {
    apiMock.onPut(POSTCODE_URL).reply(status);
    apiMock.onPost("/cases").reply(201);
    await renderApp(POSTCODE_EDITOR, { entries: [POSTCODE_ENTRY] });
    await pressControl("checkbox", "Sensitive");
    await pressButton("Save");

    await pressButton("Can I get help with my rent?");

    expect(listWriteUrls().filter((url) => url.endsWith("/messages"))).toEqual([]);
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  it.each([
    ["Retry", () => pressButton("Retry"), 2],
    ["Discard", () => pressButton("Discard").then(() => pressSheetButton("Discard")), 1],
  ])("clears a rejected edit with %s", async (_label, resolveEdit, requestCount) => {
    apiMock.onPut(POSTCODE_URL).replyOnce(422);
    await renderApp(POSTCODE_EDITOR);
    await savePostcode("69003");
    await pressButton("1 change was not saved. Tap to see it.");

    await resolveEdit();

    expect(screen.getByText("No refused changes")).toBeOnTheScreen();
    expect(apiMock.history.put).toHaveLength(requestCount);
  });
});

describe("photos", () => {
  it("attaches one to an entry, and deletes the picked file", async () => {
    const { services } = await renderApp(POSTCODE_EDITOR);

    await pressButton("Pick from library");
    await pressButton("Save");

    expect(listRequestBodies("put", POSTCODE_URL)).toMatchObject([{ attachmentId: expect.any(String) }]);
    expect(services.files.deleteFile).toHaveBeenCalledWith("file:///cache/library.jpg");
  });

  it("disables Save during an upload", async () => {
    apiMock.onPost("/attachments").reply(createDeferredReply().waitForReply);
    await renderApp(POSTCODE_EDITOR, { entries: [POSTCODE_ENTRY] });

    await pressButton("Take a photo");

    expect(getButton("Save")).toBeDisabled();
  });

  it("keeps a photo whose upload failed, for Retry", async () => {
    apiMock.onPost("/attachments").networkErrorOnce();
    await renderApp(POSTCODE_EDITOR);
    await pressButton("Take a photo");

    await pressButton("Retry");

    expect(getButton("Tap to view")).toBeOnTheScreen();
  });

  it("offers the settings when the camera is denied", async () => {
    await renderApp(POSTCODE_EDITOR, { isCameraAllowed: false });

    await pressButton("Take a photo");

    expect(getButton("Open settings")).toBeOnTheScreen();
  });

  it("cannot be added offline", async () => {
    await renderApp(POSTCODE_EDITOR);

    await setOnline(false);

    expect(getButton("Take a photo")).toBeDisabled();
    expect(screen.getByText("Adding a photo needs a connection.")).toBeOnTheScreen();
  });
});
