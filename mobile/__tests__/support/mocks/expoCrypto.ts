import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from "node:crypto";

export { randomUUID } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const CryptoEncoding = { BASE64: "base64" };
export const getRandomValues = randomFillSync;

export async function digestStringAsync(algorithm, text, { encoding }) {
  return createHash(algorithm).update(text).digest(encoding);
}

function buildKey(bytes: Buffer) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

function buildSealedData(bytes: Buffer) {
  return { bytes, combined: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => buildKey(randomBytes(KEY_LENGTH)),
  import: async (text, encoding) => buildKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(combined) {
    // The library's types and its iOS module also accept base64 text, but its Android module does not.
    if (typeof combined === "string") throw new TypeError("combined must be a Uint8Array on Android, got a string");
    return buildSealedData(Buffer.from(combined));
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key.bytes, iv);
  return buildSealedData(Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }, key) {
  const decipher = createDecipheriv(ALGORITHM, key.bytes, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  const plaintext = [decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()];
  // Old Android versions pad the output with NUL bytes.
  return new Uint8Array(Buffer.concat([...plaintext, Buffer.alloc(TAG_LENGTH)]));
}
