import type { APIRequestContext } from "@playwright/test";
import { randomInt } from "node:crypto";

import { MODEL_URL } from "./environment";

const MARKER_LENGTH = 10;
// No digit, since redaction removes anything shaped like an identifier.
const MARKER_ALPHABET = "bcdfghjklmnpqrstvwxz";

type Script = { output?: string; refusal?: string; isBlocked?: boolean };

/** Scripts and inspects the model requests that contain `marker`, so that parallel tests do not affect each other. */
export class ModelClient {
  readonly marker = Array.from({ length: MARKER_LENGTH }, () =>
    MARKER_ALPHABET.charAt(randomInt(MARKER_ALPHABET.length)),
  ).join("");

  constructor(private readonly request: APIRequestContext) {}

  async setScript(script: Script): Promise<void> {
    await this.send("PUT", "scripts", script);
  }

  /** Restores the stand-in's replies, and unblocks any request that is waiting. */
  async deleteScript(): Promise<void> {
    await this.send("DELETE", "scripts");
  }

  async listRequestBodies(): Promise<string[]> {
    return (await this.send("GET", "requests")).json();
  }

  private send(method: string, resource: string, data?: Script) {
    const options = { method, data, headers: { Connection: "close" }, failOnStatusCode: true };
    return this.request.fetch(`${MODEL_URL}/${resource}/${this.marker}`, options);
  }
}
