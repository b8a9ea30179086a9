import { reportError, setCrashReporter } from "@/lib/errorReporting";

import { IBAN } from "../support/records";

function captureReport(error) {
  const recordError = jest.fn();
  setCrashReporter({ recordError });
  reportError(error);
  return recordError.mock.lastCall[0];
}

it("keeps the class name and Hermes stack frames", () => {
  const error = new TypeError(`Cannot parse ${IBAN}`);
  error.stack = `TypeError: Cannot parse ${IBAN}\n    at parseIban (address at index.android.bundle:1:5120)`;

  const { message, stack } = captureReport(error);

  expect(message).toBe("TypeError");
  expect(stack).toBe("TypeError\n    at parseIban (address at index.android.bundle:1:5120)");
});

it.each([
  ["a message line shaped like a stack frame", new Error(`Invalid value\n    at ${IBAN}:1:2`)],
  ["a cause", new Error("Request failed", { cause: IBAN })],
  ["a request body", Object.assign(new Error("Request failed"), { config: { data: IBAN } })],
  ["a thrown string", IBAN],
  ["a thrown object", { value: IBAN }],
])("removes personal data from %s", (_description, error) => {
  const report = captureReport(error);

  expect(JSON.stringify(Object.getOwnPropertyDescriptors(report)) + report.stack).not.toContain("FR76");
});

it("ignores a failure of the reporter", () => {
  setCrashReporter({
    recordError() {
      throw new Error("Crashlytics is not configured");
    },
  });

  expect(() => reportError(new Error("Render failed"))).not.toThrow();
});
