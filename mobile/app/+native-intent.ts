/** Android also hands Google's sign-in redirect to the router, which has no such route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes("oauthredirect") ? "/" : path;
}
