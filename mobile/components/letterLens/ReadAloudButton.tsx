import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { ScanResponse } from "@/lib/api/generated";
import { formatDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { useServices } from "@/lib/services/ServicesContext";

export function ReadAloudButton({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speechSynthesizer } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);

  const stopSpeaking = useCallback(() => {
    speechSynthesizer.stop();
    setIsSpeaking(false);
  }, [speechSynthesizer]);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  function startSpeaking() {
    const sentences = [
      scan.seriousKind && t(`letterLens.serious.${scan.seriousKind}`),
      scan.scamWarning && !scan.isMarkedGenuine && `${t("scam.title")}. ${t("scam.text")}`,
      `${t(`letterLens.senders.${scan.senderType ?? "other"}`)}.`,
      scan.summary,
      scan.deadline && `${t("case.dueOn", { date: formatDate(scan.deadline, "d MMMM yyyy", language) })}.`,
      ...scan.cautions.map((caution) => t(`letterLens.cautions.${caution}`)),
    ];
    setIsSpeaking(true);
    speechSynthesizer.speak(sentences.filter(Boolean).join(" "), language, () => setIsSpeaking(false));
  }

  return isSpeaking ? (
    <IconButton icon="stop-circle-outline" label={t("letterLens.stopReading")} color="primary" onPress={stopSpeaking} />
  ) : (
    <IconButton
      icon="volume-medium-outline"
      label={t("letterLens.readAloud")}
      color="onHeader"
      onPress={startSpeaking}
    />
  );
}
