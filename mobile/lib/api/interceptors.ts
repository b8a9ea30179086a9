import { type AxiosResponse, CanceledError, type InternalAxiosRequestConfig, isAxiosError } from "axios";

import { recordServerTime } from "@/lib/clock";
import { useSessionStore } from "@/lib/store/sessionStore";

import { type FailureCode, getFailureCode } from "./errors";
import { httpClient } from "./httpClient";

export function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

function isFromCurrentSession(request: InternalAxiosRequestConfig): boolean {
  return request.headers.Authorization === getAuthorizationHeader();
}

function addAuthorization(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  request.headers.Authorization = getAuthorizationHeader();
  return request;
}

function acceptResponse(response: AxiosResponse): AxiosResponse {
  // A late response must not reach the cache of whoever signed in next.
  if (!isFromCurrentSession(response.config)) throw new CanceledError("Session ended before the response arrived");
  recordServerTime(response.headers.date);
  return response;
}

export function configureHttpClient(apiUrl: string, onUnauthorized: (code: FailureCode) => void): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();
  // Synchronous, so that a request carries the token of the session that made it.
  httpClient.interceptors.request.use(addAuthorization, null, { synchronous: true });
  httpClient.interceptors.response.use(acceptResponse, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401 && isFromCurrentSession(error.response.config)) {
      onUnauthorized(getFailureCode(error));
    }
    throw error;
  });
}
