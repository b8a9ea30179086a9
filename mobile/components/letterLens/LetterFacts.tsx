import { useTranslation } from "react-i18next";

import { DateTile } from "@/components/deadlines/DateTile";
import { DocumentList } from "@/components/documents/DocumentList";
import { TermChips } from "@/components/terms/TermChips";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { PaymentDirection, ScanResponse } from "@/lib/api/generated";
import { buildRequirement } from "@/lib/documents/checklist";
import { formatEuros, formatNumericDate, joinDetails } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import type { ColorName } from "@/lib/theme/colors";

const AMOUNT_COLORS: Record<PaymentDirection, ColorName> = { due: "error", refund: "success", info: "text" };

export function LetterFacts({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherDates = scan.keyDates.filter(
    ({ date, role }) => date !== scan.deadlineSource?.date || role !== scan.deadlineSource.role,
  );
  return (
    <>
      <ListGroup>
        {scan.amounts.map(({ label, eur, paymentDirection }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={t(
              index > 0 && paymentDirection === "due"
                ? "letterLens.alsoMentioned"
                : `letterLens.directions.${paymentDirection}`,
            )}
            trailing={
              // Only the main amount stands out: a fine's other rates do not add up to it.
              <Text
                variant={index === 0 ? "subtitle" : "bodyMedium"}
                color={index === 0 ? AMOUNT_COLORS[paymentDirection] : "textSecondary"}
              >
                {formatEuros(eur, language)}
              </Text>
            }
          />
        ))}
      </ListGroup>
      {otherDates.length > 0 && (
        <Section title={t("letterLens.otherDates")}>
          <ListGroup>
            {otherDates.map(({ date, role, isCalculated }, index) => (
              <ListRow
                key={index}
                title={t(`letterLens.roles.${role}`)}
                subtitle={joinDetails(formatNumericDate(date), isCalculated && t("letterLens.calculated"))}
                leading={<DateTile date={date} />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {scan.requestedDocumentCodes.length > 0 && (
        <Section title={t("letterLens.requestedDocuments")}>
          <DocumentList requirements={scan.requestedDocumentCodes.map(buildRequirement)} />
        </Section>
      )}
      <TermChips termKeys={scan.termRefs} />
    </>
  );
}
