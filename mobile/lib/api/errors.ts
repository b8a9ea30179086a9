import { isAxiosError } from "axios";
import { t } from "i18next";

import { ErrorCode, type ErrorResponse } from "./generated";

export type FailureCode = ErrorCode | "network" | "sensitive_edit_rejected" | "unknown";

export class SensitiveEditRejectedError extends Error {}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof SensitiveEditRejectedError) return "sensitive_edit_rejected";
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return "unknown";
  if (!error.response) return "network";
  const code = error.response.data?.code;
  return code && code in ErrorCode ? code : "unknown";
}

export function getErrorMessage(error: unknown): string {
  return t(`errors.codes.${getFailureCode(error)}`);
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentFailure(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}
