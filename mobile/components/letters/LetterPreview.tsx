import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SourceList } from "@/components/chat/SourceList";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { LinkRow } from "@/components/ui/LinkRow";
import { TextCard } from "@/components/ui/TextCard";
import { TextLink } from "@/components/ui/TextLink";
import { copyText } from "@/lib/deviceActions";
import { useReveal } from "@/lib/hooks/useReveal";
import { spellInput } from "@/lib/letters/composeLetter";
import { useLetter } from "@/lib/letters/useLetter";
import { updateLetterDraft } from "@/lib/store/letterDraftStore";

import { LetterBodyEditor } from "./LetterBodyEditor";
import { LetterText } from "./LetterText";
import type { LetterScreenProps } from "./TemplateLoader";

export function LetterPreview({ caseId, template }: LetterScreenProps) {
  const { t } = useTranslation();
  const { draft, inputs, letter } = useLetter(caseId, template);
  const { isRevealed, reveal } = useReveal();
  const [isEditing, setIsEditing] = useState(false);
  if (!letter) return <Redirect href={`/cases/${caseId}/letters/${template.code}`} />;

  const body = draft.editedBody ?? letter.paragraphs.map(({ french }) => french).join("\n\n");
  const sensitiveValues = inputs
    .filter(({ isSensitive, value }) => isSensitive && value.trim() !== "")
    .flatMap((input) => Object.values(spellInput(input)));
  const maskedValues = isRevealed ? [] : sensitiveValues;

  function startEditing() {
    if (sensitiveValues.length > 0) reveal();
    setIsEditing(true);
  }

  if (isEditing && maskedValues.length === 0) {
    return (
      <Screen title={template.title} subtitle={t("letters.edit")}>
        <LetterBodyEditor
          body={body}
          isEdited={draft.editedBody !== null}
          onChange={(editedBody) => updateLetterDraft(caseId, template.code, { editedBody })}
          onDone={() => setIsEditing(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={template.title}>
      <Content>
        <Card>
          <LetterText letter={letter} maskedValues={maskedValues} />
          <LinkRow>
            <TextLink icon="create-outline" label={t("letters.edit")} onPress={startEditing} />
            <TextLink icon="copy-outline" label={t("letters.copy")} onPress={() => copyText(body)} />
            {maskedValues.length > 0 && <TextLink icon="eye-outline" label={t("letters.reveal")} onPress={reveal} />}
          </LinkRow>
        </Card>
        <TextCard icon="paper-plane-outline" title={t("letters.howToSend")} text={template.sendingInstructions}>
          <SourceList sources={template.sources} />
        </TextCard>
        <Disclaimer />
      </Content>
      <Footer>
        <Button
          fill
          icon="document-attach-outline"
          label={t("bundle.title")}
          onPress={() => router.push(`/cases/${caseId}/bundle?templateCode=${template.code}`)}
        />
      </Footer>
    </Screen>
  );
}
