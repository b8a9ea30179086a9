import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { PlanQuestionPage } from "@/components/plan/PlanQuestionPage";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useCatalog } from "@/lib/catalog/catalog";
import { usePlanQuestions } from "@/lib/plan/useArrivalPlan";

export default function PlanQuestionsScreen() {
  const { t } = useTranslation();
  const { questions } = usePlanQuestions();
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const definition = useCatalog().dossierKeys.get(question?.dossierKey);
  const isLast = index === questions.length - 1;
  if (!question || !definition) return <NotFoundScreen />;

  return (
    <Screen
      title={t("plan.title")}
      subtitle={t("plan.position", { number: index + 1, total: questions.length })}
      leading="close"
    >
      <ProgressBar doneCount={index + 1} totalCount={questions.length} />
      <PlanQuestionPage
        key={definition.key}
        question={question}
        definition={definition}
        isLast={isLast}
        onBack={index > 0 ? () => setIndex(index - 1) : undefined}
        onNext={isLast ? () => router.replace("/plan") : () => setIndex(index + 1)}
      />
    </Screen>
  );
}
