/** Android also hands Google's sign-in redirect to the router, which has no such route and must stay where it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes("oauthredirect") ? null : path;
}
