import AsyncStorage from "@react-native-async-storage/async-storage";
import { Buffer } from "node:buffer";

import { encryptedStorage, openEncryptedStorage } from "@/lib/storage/encryptedStorage";

import { IBAN } from "../support/records";
import { createFakeServices } from "../support/services";

let keychain;

beforeEach(async () => {
  keychain = createFakeServices().keychain;
  await openEncryptedStorage(keychain);
});

it("stores ciphertext", async () => {
  await encryptedStorage.setItem("row", IBAN);

  const row = await AsyncStorage.getItem("row");

  expect(row).not.toContain(IBAN);
  expect(Buffer.from(row, "base64").includes(IBAN)).toBe(false);
});

it("reads a row back after a relaunch", async () => {
  await encryptedStorage.setItem("row", "Zoë 王 🙂");

  await openEncryptedStorage(keychain);

  expect(await encryptedStorage.getItem("row")).toBe("Zoë 王 🙂");
});

it("discards rows restored without their key", async () => {
  await encryptedStorage.setItem("row", IBAN);

  await openEncryptedStorage(createFakeServices().keychain);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("keeps the later write when the earlier one is slower", async () => {
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await AsyncStorage.multiSet([[key, value]]);
  });

  void encryptedStorage.setItem("row", "earlier");
  void encryptedStorage.setItem("row", "later");
  await jest.runAllTimersAsync();

  expect(await encryptedStorage.getItem("row")).toBe("later");
});

it("removes a row whose write was still queued", async () => {
  void encryptedStorage.setItem("users/1/row", IBAN);

  await encryptedStorage.removeItemsByPrefix("users/1/");

  expect(await encryptedStorage.getItem("users/1/row")).toBeNull();
});

it("keeps working after a failed write", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await expect(encryptedStorage.setItem("row", "first")).rejects.toThrow("SQLITE_FULL");

  await encryptedStorage.setItem("row", "second");

  expect(await encryptedStorage.getItem("row")).toBe("second");
});
