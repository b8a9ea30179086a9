import type { CrashReporter } from "./services/types";

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

let crashReporter: CrashReporter | null = null;

export function setCrashReporter(reporter: CrashReporter): void {
  crashReporter = reporter;
}

/** Keeps the error's class name and stack frames. A message can quote what the user typed, so it is dropped. */
export function removeErrorMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = (error.stack ?? "").replace(error.message, "").split("\n");
  const scrubbedError = new Error(error.name);
  scrubbedError.stack = [error.name, ...frames.filter((line) => STACK_FRAME_PATTERN.test(line))].join("\n");
  return scrubbedError;
}

export function reportError(error: unknown): void {
  try {
    crashReporter?.recordError(removeErrorMessage(error));
  } catch {
    // A report that cannot be sent is dropped: reporting must never affect the app.
  }
}
