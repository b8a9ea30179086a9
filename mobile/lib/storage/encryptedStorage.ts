import AsyncStorage from "@react-native-async-storage/async-storage";
import { toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { reportError } from "@/lib/errorReporting";
import { createSerialQueue } from "@/lib/serialQueue";
import type { Keychain } from "@/lib/services/types";

const KEYCHAIN_KEY = "storage-key";
const IV_AND_TAG_LENGTH = 12 + 16;

// Encryption is asynchronous, so without a queue an older value could be written after a newer one.
const enqueueOperation = createSerialQueue();

let encryptionKey: AESEncryptionKey | null = null;

function getEncryptionKey(): AESEncryptionKey {
  if (!encryptionKey) throw new Error("encryptedStorage was used before openEncryptedStorage");
  return encryptionKey;
}

export async function openEncryptedStorage(keychain: Keychain): Promise<void> {
  const storedKey = await keychain.getItem(KEYCHAIN_KEY);
  if (storedKey) {
    encryptionKey = await AESEncryptionKey.import(storedKey, "hex");
    return;
  }
  // Rows restored from another phone's backup cannot be read without that phone's key.
  await removeRows(() => true);
  encryptionKey = await AESEncryptionKey.generate();
  await keychain.setItem(KEYCHAIN_KEY, await encryptionKey.encoded("hex"));
}

async function removeRows(isSelected: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isSelected);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function readRow(key: string): Promise<string | null> {
  const ciphertext = await AsyncStorage.getItem(key);
  if (ciphertext === null) return null;
  const decryptionKey = getEncryptionKey();
  try {
    // Android's `fromCombined` takes bytes only, although its type also allows base64.
    const sealedBytes = toByteArray(ciphertext);
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), decryptionKey);
    // Before Android 10, the output is padded with as many NUL bytes as the tag has.
    return new TextDecoder().decode(plaintext.subarray(0, sealedBytes.length - IV_AND_TAG_LENGTH));
  } catch (error) {
    // A damaged row cannot be recovered, and must not keep the app from starting.
    reportError(error);
    return null;
  }
}

async function readRows(prefix: string): Promise<string[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return (await Promise.all(keys.map(readRow))).filter((value) => value !== null);
}

async function writeRow(key: string, value: string): Promise<void> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(value), getEncryptionKey());
  await AsyncStorage.setItem(key, await sealedData.combined("base64"));
}

/** AsyncStorage under AES-GCM, with the key in the keychain. The app's only way to write a row. */
export const encryptedStorage = {
  getItem: (key: string) => enqueueOperation(() => readRow(key)),
  getItemsByPrefix: (prefix: string) => enqueueOperation(() => readRows(prefix)),
  setItem: (key: string, value: string) => enqueueOperation(() => writeRow(key, value)),
  removeItem: (key: string) => enqueueOperation(() => AsyncStorage.removeItem(key)),
  removeItemsByPrefix: (prefix: string) => enqueueOperation(() => removeRows((key) => key.startsWith(prefix))),
};
