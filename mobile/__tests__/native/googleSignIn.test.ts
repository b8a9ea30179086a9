import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { createHash } from "node:crypto";

import { redirectSystemPath } from "@/app/+native-intent";
import { createGoogleSignIn } from "@/lib/services/native/googleSignIn";

jest.mock("expo-application", () => ({ applicationId: "app.pasapas.mobile" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({ ...jest.requireActual("expo-auth-session"), exchangeCodeAsync: jest.fn() }));

const { requestIdToken } = createGoogleSignIn("client-1");

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: "success", url: `${redirectUri}?${query}` };
  });
}

beforeEach(() => {
  mockRedirect({ code: "code-1" });
  exchangeCodeAsync.mockResolvedValue({ idToken: "id-token-1" });
});

it("asks for a code with only the identity scopes", async () => {
  await requestIdToken();

  expect(getAuthorizationParams()).toMatchObject({
    client_id: "client-1",
    redirect_uri: "app.pasapas.mobile:/oauthredirect",
    response_type: "code",
    scope: "openid email",
    code_challenge_method: "S256",
  });
});

it("exchanges the code with the verifier of its PKCE challenge", async () => {
  expect(await requestIdToken()).toBe("id-token-1");

  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect(code).toBe("code-1");
  expect(createHash("sha256").update(extraParams.code_verifier).digest("base64url")).toBe(
    getAuthorizationParams().code_challenge,
  );
});

it.each(["cancel", "dismiss"])("resolves to null when the browser ends with %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestIdToken()).toBeNull();
});

it.each([{ error: "server_error" }, { code: "code-1", state: "other-state" }])(
  "rejects the redirect %j without an exchange",
  async (params) => {
    mockRedirect(params);

    await expect(requestIdToken()).rejects.toThrow("Google authorization returned no code");
    expect(exchangeCodeAsync).not.toHaveBeenCalled();
  },
);

it("rejects when the exchange fails", async () => {
  exchangeCodeAsync.mockRejectedValue(new Error("invalid_grant"));

  await expect(requestIdToken()).rejects.toThrow("invalid_grant");
});

it("rejects when the exchange gives no ID token", async () => {
  exchangeCodeAsync.mockResolvedValue({ accessToken: "access-token-1" });

  await expect(requestIdToken()).rejects.toThrow("no id_token");
});

it.each([
  ["app.pasapas.mobile:/oauthredirect?code=code-1", null],
  ["pasapas://deadlines", "pasapas://deadlines"],
])("passes the link %s to the router as %s", (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});
