import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Content } from "@/components/layout/Content";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ScanKind } from "@/lib/api/generated";
import { useColors } from "@/lib/theme/useColors";

export function CaptureProgress({ kind, isReading }: { kind: ScanKind; isReading: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stepNumber = isReading ? 1 : 2;
  const title = t(isReading ? "capture.reading" : `${kind}Lens.analysing`);
  return (
    <Content>
      <EmptyState icon="scan-outline" title={title} text={t("steps.position", { number: stepNumber, total: 2 })}>
        <ProgressBar doneCount={stepNumber - 1} totalCount={2} />
        <ActivityIndicator size="large" color={colors.link} aria-label={title} />
      </EmptyState>
    </Content>
  );
}
