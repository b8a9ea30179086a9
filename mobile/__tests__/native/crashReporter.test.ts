import { IBAN } from "../support/records";

const mockReportUncaughtError = jest.fn();

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler(mockReportUncaughtError),
}));

it("removes an uncaught error's message before the Crashlytics handler sees it", () => {
  jest.requireActual("@/lib/services/native/crashReporter");

  ErrorUtils.getGlobalHandler()(new TypeError(`Cannot parse ${IBAN}`), true);

  const [error, isFatal] = mockReportUncaughtError.mock.lastCall;
  expect([error.message, isFatal]).toEqual(["TypeError", true]);
  expect(error.stack).not.toContain(IBAN);
});
