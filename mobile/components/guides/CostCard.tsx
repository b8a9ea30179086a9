import { useTranslation } from "react-i18next";

import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { TextCard } from "@/components/ui/TextCard";
import type { Procedure } from "@/lib/api/generated";
import { mayApply } from "@/lib/catalog/conditions";
import { useDossier } from "@/lib/dossier/dossier";
import { formatEuros, formatNumericDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";

export function CostCard({ procedure: { cost, fees, sources } }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { values } = useDossier();
  const applicableFees = fees.filter((fee) => mayApply(fee, values));
  return (
    <TextCard icon="wallet-outline" title={t("guides.cost")} text={cost}>
      {applicableFees.map(({ label, eur, sourceId }) => {
        const source = sources.find(({ id }) => id === sourceId);
        return (
          <Row key={label} gap="md">
            <Column fill>
              <Text variant="detailStrong">{label}</Text>
              <Text variant="caption" color="textSecondary">
                {source && t("guides.asOf", { date: formatNumericDate(source.updatedOn) })}
              </Text>
            </Column>
            <Text variant="subtitle">{formatEuros(eur, language)}</Text>
          </Row>
        );
      })}
    </TextCard>
  );
}
