import { useLocalSearchParams } from "expo-router";

import { CaseLoader } from "@/components/cases/CaseLoader";
import { FieldGuide } from "@/components/fields/FieldGuide";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function FieldGuideScreen() {
  const { stepId, answerId } = useLocalSearchParams<{ stepId: string; answerId?: string }>();
  return (
    <CaseLoader>
      {(caseDetail) => {
        const step = caseDetail.steps.find(({ id }) => id === stepId);
        return step ? (
          <FieldGuide caseDetail={caseDetail} step={step} initialAnswerId={answerId} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </CaseLoader>
  );
}
