import { useTranslation } from "react-i18next";

import { DossierValueField } from "@/components/dossier/DossierValueField";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { DossierKey, PlanQuestion } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";

type Props = {
  question: PlanQuestion;
  definition: DossierKey;
  isLast: boolean;
  onBack?: () => void;
  onNext: () => void;
};

export function PlanQuestionPage({ question, definition, isLast, onBack, onNext }: Props) {
  const { t } = useTranslation();
  const isAnswered = useDossier().values[definition.key] !== undefined;
  const nextLabel = t(isAnswered ? "common.next" : "fields.skip");
  return (
    <>
      <Content>
        <Text role="heading" variant="display">
          {question.question}
        </Text>
        <Text color="textSecondary">{question.hint}</Text>
        <Card>
          <DossierValueField definition={definition} />
        </Card>
      </Content>
      <Footer>
        {onBack && <Button variant="secondary" label={t("common.back")} onPress={onBack} />}
        <Button
          fill
          variant={isAnswered || isLast ? "primary" : "secondary"}
          label={isLast ? t("plan.show") : nextLabel}
          trailingIcon="arrow-forward"
          onPress={onNext}
        />
      </Footer>
    </>
  );
}
