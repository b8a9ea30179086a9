import { useTranslation } from "react-i18next";

import { TextCard } from "@/components/ui/TextCard";
import type { Procedure } from "@/lib/api/generated";

export function FollowUpAdvice({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  return (
    <>
      <TextCard icon="hourglass-outline" title={t("guides.afterSubmission")} text={procedure.afterSubmission} />
      <TextCard icon="help-buoy-outline" title={t("guides.withoutResponse")} text={procedure.withoutResponse} />
    </>
  );
}
