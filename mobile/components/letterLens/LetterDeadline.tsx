import { router } from "expo-router";
import { t } from "i18next";

import { DateTile } from "@/components/deadlines/DateTile";
import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { LinkRow } from "@/components/ui/LinkRow";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { ScanResponse } from "@/lib/api/generated";
import { getDeadlineTone } from "@/lib/deadlines/urgency";
import { formatNumericDate } from "@/lib/formatting";
import { useToday } from "@/lib/hooks/useToday";

import { Quote } from "./Quote";

/** Says how far the date can be trusted, unless it is printed in the letter as it stands. */
function describeOrigin({
  deadline,
  deadlineSource,
  isDeadlineCorrected,
  unresolvedPeriod,
  receivedOn,
}: ScanResponse): string | null {
  if (isDeadlineCorrected) return t("letterLens.origin.corrected");
  if (deadline === null) return t(unresolvedPeriod ? "letterLens.origin.unresolved" : "letterLens.origin.none");
  if (!deadlineSource?.isCalculated) return null;
  if (!deadlineSource.countsFromReceipt) return t("letterLens.origin.letterDate");
  return receivedOn
    ? t("letterLens.origin.receipt", { date: formatNumericDate(receivedOn) })
    : t("letterLens.origin.unknownReceipt");
}

export function LetterDeadline({ scan }: { scan: ScanResponse }) {
  const { id, deadline, deadlineSource, unresolvedPeriod } = scan;
  const tone = getDeadlineTone(deadline, useToday());
  const color = tone === "error" ? "error" : "link";
  const evidence = deadlineSource?.evidence ?? unresolvedPeriod;
  const origin = describeOrigin(scan);

  return (
    <Card
      accent={tone ?? (deadline || evidence ? "primary" : "neutral")}
      variant={tone === "error" ? "error" : "plain"}
    >
      {deadline ? (
        <Row gap="md">
          <DateTile date={deadline} color={color} />
          <Row fill wrap spaceBetween gap="xs">
            <Column>
              <Text variant="bodyStrong">
                {t(deadlineSource ? `letterLens.roles.${deadlineSource.role}` : "case.deadlineLabel")}
              </Text>
              <Text variant="detail" color="textSecondary">
                {formatNumericDate(deadline)}
              </Text>
            </Column>
            <DeadlineBadge deadline={deadline} />
          </Row>
        </Row>
      ) : (
        <Text variant="bodyStrong">{t(unresolvedPeriod ? "letterLens.unresolvedTitle" : "letterLens.noDeadline")}</Text>
      )}
      {evidence && <Quote text={evidence.quote} />}
      {origin !== null && <StatusLine tone="neutral" icon="information-circle-outline" text={origin} />}
      <LinkRow>
        {evidence && (
          <TextLink
            color={color}
            label={t("letterLens.showOnLetter")}
            onPress={() => router.push(`/scans/${id}/pages?showsDeadline=true`)}
          />
        )}
        <TextLink
          color={color}
          label={t(deadline ? "letterLens.changeDate" : "case.addDeadline")}
          onPress={() => router.push(`/scans/${id}/dates/deadline`)}
        />
        {deadlineSource?.countsFromReceipt && (
          <TextLink
            color={color}
            label={t("letterLens.giveReceiptDate")}
            onPress={() => router.push(`/scans/${id}/dates/receivedOn`)}
          />
        )}
      </LinkRow>
    </Card>
  );
}
