import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { isInputComplete } from "@/lib/letters/letterInputs";
import { useLetter } from "@/lib/letters/useLetter";
import { updateLetterDraft } from "@/lib/store/letterDraftStore";
import { showToast } from "@/lib/store/toastStore";

import { LetterInputCard } from "./LetterInputCard";
import type { LetterScreenProps } from "./TemplateLoader";

/** Asks for what the dossier and the scanned letter do not give. The draft is saved on every change. */
export function LetterForm({ caseId, template }: LetterScreenProps) {
  const { t } = useTranslation();
  const { draft, inputs } = useLetter(caseId, template);
  const [showsAllInputs, setShowsAllInputs] = useState(false);
  const shownInputs = inputs
    .filter(({ name, isPrefilled }) => showsAllInputs || !isPrefilled || name in draft.typedValues)
    .sort((first, second) => Number(second.required) - Number(first.required));
  const hiddenCount = inputs.length - shownInputs.length;

  function openPreview() {
    const incompleteInput = inputs.find((input) => !isInputComplete(input));
    if (incompleteInput) return showToast(t("letters.incomplete", { label: incompleteInput.label }));
    updateLetterDraft(caseId, template.code, {});
    router.push(`/cases/${caseId}/letters/${template.code}/preview`);
  }

  return (
    <Screen title={template.title}>
      <Content>
        <Text>{template.purpose}</Text>
        {template.warning !== null && <Notice tone="warning" text={template.warning} />}
        {draft.editedBody !== null && <Notice tone="warning" text={t("letters.editedNotice")} />}
        {hiddenCount > 0 && (
          <TextLink
            icon="folder-outline"
            label={t("letters.showPrefilled", { count: hiddenCount })}
            onPress={() => setShowsAllInputs(true)}
          />
        )}
        {shownInputs.map((input) => (
          <LetterInputCard
            key={input.name}
            input={input}
            onChange={(value) =>
              updateLetterDraft(caseId, template.code, { typedValues: { ...draft.typedValues, [input.name]: value } })
            }
          />
        ))}
      </Content>
      <Footer>
        <Button fill label={t("letters.preview")} trailingIcon="arrow-forward" onPress={openPreview} />
      </Footer>
    </Screen>
  );
}
