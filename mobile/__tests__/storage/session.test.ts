import AsyncStorage from "@react-native-async-storage/async-storage";

import { queryClient } from "@/lib/api/queryClient";
import { startSession, suspendSession, wipeSession } from "@/lib/session/lifecycle";
import { userStorage } from "@/lib/storage/userStorage";
import { getDraft, setDraft } from "@/lib/store/draftStore";
import { useSessionStore } from "@/lib/store/sessionStore";
import { useToastStore } from "@/lib/store/toastStore";

import { IBAN, OTHER_SESSION, SESSION } from "../support/records";
import { flushPromises, reloadFromStorage, startTestSession } from "../support/session";
import { listRowKeys } from "../support/storedRows";

let services;

beforeEach(async () => {
  services = await startTestSession();
});

describe("an account's rows", () => {
  beforeEach(async () => {
    setDraft("case-1", IBAN);
    queryClient.setQueryData(["dossier"], [{ value: IBAN }]);
    await flushPromises();
  });

  it("hold no value, email address or token in clear", async () => {
    const rows = JSON.stringify(await AsyncStorage.multiGet(await listRowKeys("")));

    expect(rows).toContain("users/user-1/drafts");
    for (const secret of [IBAN, SESSION.email, SESSION.token]) expect(rows).not.toContain(secret);
  });

  it("survive a relaunch", async () => {
    await reloadFromStorage(services);

    expect(useSessionStore.getState().session).toEqual(SESSION);
    expect(getDraft("case-1")).toBe(IBAN);
    expect(queryClient.getQueryData(["dossier"])).toEqual([{ value: IBAN }]);
  });

  it("are hidden from the next account", async () => {
    await suspendSession(services);

    await startSession(services, OTHER_SESSION);

    expect(getDraft("case-1")).toBe("");
    expect(queryClient.getQueryData(["dossier"])).toBeUndefined();
  });

  it("keep drafts, and not the cache, across an expired session", async () => {
    await suspendSession(services);

    await startSession(services, SESSION);

    expect(getDraft("case-1")).toBe(IBAN);
    expect(queryClient.getQueryData(["dossier"])).toBeUndefined();
  });

  it("survive another account's wipe", async () => {
    await suspendSession(services);
    await startSession(services, OTHER_SESSION);

    await wipeSession(services);

    expect(await listRowKeys("users/")).toContain("users/user-1/drafts");
  });

  it("are wiped with the token, the reminders and the temporary files", async () => {
    await wipeSession(services);

    expect(await listRowKeys("")).toEqual([]);
    expect(await services.keychain.getItem("session-token")).toBeNull();
    expect(services.reminderScheduler.replaceReminders).toHaveBeenCalledWith([]);
    expect(services.files.deleteTemporaryFiles).toHaveBeenCalled();
  });

  it("still open when one cached row is corrupt", async () => {
    const [rowKey] = await listRowKeys("users/user-1/queries/");
    await AsyncStorage.setItem(rowKey, "A".repeat(64));

    await reloadFromStorage(services);

    expect(getDraft("case-1")).toBe(IBAN);
  });
});

it("discards a token that outlived an uninstall", async () => {
  await AsyncStorage.clear();

  await reloadFromStorage(services);

  expect(useSessionStore.getState().session).toBeNull();
  expect(await services.keychain.getItem("session-token")).toBeNull();
});

it("tells the user when the phone cannot save", async () => {
  await flushPromises();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  setDraft("case-1", "Hello");
  await flushPromises();

  expect(useToastStore.getState().text).toBe("This phone could not save. Free some space, and stay online.");
});

describe("query cache", () => {
  it("evicts the oldest case before the catalog", async () => {
    for (const queryKey of [["catalog"], ["case", "old"], ["case", "new"]]) {
      queryClient.setQueryData(queryKey, { text: "x".repeat(900_000) });
      await jest.advanceTimersByTimeAsync(1000);
    }

    await reloadFromStorage(services);

    expect(await listRowKeys("users/user-1/queries/")).toEqual([
      'users/user-1/queries/["catalog"]',
      'users/user-1/queries/["case","new"]',
    ]);
  });

  it("restores a version 1 row as stale, so that it is fetched again", async () => {
    await userStorage.setItem('queries/["dossier"]', '{"version":1,"queryKey":["dossier"],"data":[],"updatedAt":1}');

    await reloadFromStorage(services);

    expect(queryClient.getQueryState(["dossier"])).toMatchObject({ data: [], isInvalidated: true });
  });

  it("drops a row of another version", async () => {
    await userStorage.setItem('queries/["dossier"]', '{"version":0,"queryKey":["dossier"],"data":[],"updatedAt":1}');

    await reloadFromStorage(services);

    expect(queryClient.getQueryData(["dossier"])).toBeUndefined();
    expect(await listRowKeys("users/user-1/queries/")).toEqual([]);
  });
});
