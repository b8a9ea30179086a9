import { existsSync } from "node:fs";
import path from "node:path";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../../..");
export const BUILD_DIRECTORY = path.resolve(REPOSITORY_DIRECTORY, process.env.E2E_BUILD_DIRECTORY ?? "mobile/dev/dist");

/** A run listens on `E2E_PORT` and the two ports after it. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8200);
export const API_PORT = APP_PORT + 1;
const MODEL_PORT = API_PORT + 1;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MODEL_URL = `http://127.0.0.1:${MODEL_PORT}`;

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(", ")}: set CHROMIUM_PATH`);
  return executablePath;
}
