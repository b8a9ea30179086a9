import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useId, useState } from "react";
import { AppState } from "react-native";

import { reportError } from "@/lib/errorReporting";
import { useServices } from "@/lib/services/ServicesContext";

/** State of a sensitive value: capture is blocked while it shows, and leaving the screen or the app masks it again. */
export function useReveal() {
  const { screenCapture } = useServices();
  const captureKey = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  const reveal = useCallback(() => setIsRevealed(true), []);
  const mask = useCallback(() => setIsRevealed(false), []);

  useFocusEffect(useCallback(() => mask, [mask]));

  useEffect(() => {
    if (!isRevealed) return;
    screenCapture.prevent(captureKey).catch((error) => {
      reportError(error);
      mask();
    });
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") mask();
    });
    return () => {
      subscription.remove();
      screenCapture.allow(captureKey).catch(reportError);
    };
  }, [isRevealed, screenCapture, captureKey, mask]);

  return { isRevealed, reveal, mask };
}
