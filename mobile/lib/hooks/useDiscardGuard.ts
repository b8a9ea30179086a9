import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/lib/store/confirmationStore";

/** Asks before leaving a screen with unsaved input. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) return leaveScreen();
    requestConfirmation({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      onConfirm: leaveScreen,
    });
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
