import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { removeErrorMessage } from "@/lib/errorReporting";

import type { CrashReporter } from "../types";

const crashlytics = getCrashlytics();

// Crashlytics has just installed a global handler that would send an uncaught error's message verbatim.
const reportUncaughtError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(removeErrorMessage(error), isFatal));

export const crashReporter: CrashReporter = { recordError: (error) => recordError(crashlytics, error) };
