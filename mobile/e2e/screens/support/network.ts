import type { Page } from "@playwright/test";

import type { ErrorCode } from "@/lib/api/generated";

function matchPath(path: string) {
  return (url: URL) => url.pathname === path;
}

/** Leaves requests for `path` pending until the returned function is called. */
export async function blockRequests(page: Page, path: string): Promise<() => void> {
  let unblock = () => {};
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));
  await page.route(matchPath(path), (route) => unblocked.then(() => route.fallback()));
  return unblock;
}

export async function failRequests(page: Page, path: string, status: number, code: ErrorCode): Promise<void> {
  await page.route(matchPath(path), (route) => route.fulfill({ status, json: { code, message: code } }));
}
