import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { ScanResponse } from "@/lib/api/generated";
import { formatNumericDate } from "@/lib/formatting";

export function LetterSummary({ scan: { senderType, letterDate, summary } }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="business-outline" />
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {t(`letterLens.senders.${senderType ?? "other"}`)}
          </Text>
          {letterDate !== null && (
            <Text variant="caption" color="textSecondary">
              {t("letterLens.letterDate", { date: formatNumericDate(letterDate) })}
            </Text>
          )}
        </Column>
      </Row>
      {!!summary && <Text selectable>{summary}</Text>}
    </Card>
  );
}
