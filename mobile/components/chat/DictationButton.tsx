import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { useServices } from "@/lib/services/ServicesContext";
import { getDraft, setDraft } from "@/lib/store/draftStore";
import { showToast } from "@/lib/store/toastStore";

/** Dictates into the case's draft. It is absent on a phone that cannot recognise speech on the device. */
export function DictationButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dictation } = useServices();
  const [isAvailable] = useState(dictation.isAvailable);
  const [isListening, setIsListening] = useState(false);

  useFocusEffect(useCallback(() => (isListening ? dictation.stop : undefined), [isListening, dictation]));

  function startListening() {
    const initialDraft = getDraft(caseId);
    let dictatedDraft = initialDraft;
    setIsListening(true);
    dictation
      .listen(language, (transcript) => {
        // The user typed or sent meanwhile, and a late transcript must not undo that.
        if (getDraft(caseId) !== dictatedDraft) return dictation.stop();
        dictatedDraft = `${initialDraft} ${transcript}`.trim();
        setDraft(caseId, dictatedDraft);
      })
      .catch(() => showToast(t("chat.dictationFailed")))
      .finally(() => setIsListening(false));
  }

  if (!isAvailable) return null;
  return isListening ? (
    <IconButton icon="stop-circle" label={t("chat.stopDictation")} color="error" onPress={dictation.stop} />
  ) : (
    <IconButton icon="mic-outline" label={t("chat.dictate")} onPress={startListening} />
  );
}
