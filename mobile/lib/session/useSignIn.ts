import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getFailureCode } from "@/lib/api/errors";
import { signInWithGoogle } from "@/lib/api/generated";
import { INLINE_ERROR } from "@/lib/api/queryClient";
import { useServices } from "@/lib/services/ServicesContext";
import { usePreferencesStore } from "@/lib/store/preferencesStore";
import { showToast } from "@/lib/store/toastStore";

import { startSession } from "./lifecycle";

export function useSignIn() {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR,
    async mutationFn() {
      const idToken = await services.googleSignIn.requestIdToken();
      if (idToken === null) return;
      const { sessionToken, user } = await signInWithGoogle({
        idToken,
        language: usePreferencesStore.getState().language,
      });
      usePreferencesStore.setState({ language: user.language });
      await startSession(services, { token: sessionToken, userId: user.id, email: user.email });
    },
    onError: (error) =>
      showToast(t(getFailureCode(error) === "network" ? "errors.codes.network" : "welcome.signInFailed")),
  });
}
