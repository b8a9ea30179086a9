import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";

import type { GoogleSignIn } from "../types";

/** Authorization code with PKCE. The code is exchanged here, since the library's Google hook hides a failed exchange. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        extraParams: { prompt: "select_account" },
      });
      const result = await request.promptAsync(discovery);
      if (result.type === "cancel" || result.type === "dismiss") return null;
      if (result.type !== "success" || !result.params.code || !request.codeVerifier) {
        throw new Error(`Google authorization returned no code, result type ${result.type}`);
      }
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error("Google token response has no id_token");
      return idToken;
    },
  };
}
