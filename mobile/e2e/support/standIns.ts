import type { BrowserContext } from "@playwright/test";

const CALL_PATTERN = /^\[stand-in\] (\w+) (.*)$/s;

/** The calls that the development entry point's stand-ins write to the console. */
export class StandInCalls {
  private readonly calls: { name: string; argument: unknown }[] = [];

  recordFrom(context: BrowserContext): void {
    context.on("console", (message) => {
      const [, name, json] = CALL_PATTERN.exec(message.text()) ?? [];
      if (name && json) this.calls.push({ name, argument: JSON.parse(json) });
    });
  }

  /** The argument of each call to `name`, oldest first. */
  listArguments<T = unknown>(name: string): T[] {
    return this.calls.filter((call) => call.name === name).map((call) => call.argument as T);
  }
}
