import axios, { type AxiosRequestConfig } from "axios";

const DEFAULT_TIMEOUT_MS = 15_000;

/** Longer than the server's 30 s model timeout, so that the server's verdict arrives first. */
export const ASSISTANT_TIMEOUT_MS = 40_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export const httpClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS });

/** The transport of every generated API function. */
export async function sendRequest<T>(request: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<T> {
  const response = await httpClient.request<T>({ ...request, ...options });
  return response.data;
}
