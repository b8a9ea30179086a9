import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { AgendaItem } from "@/lib/deadlines/agenda";
import { getDeadlineTone } from "@/lib/deadlines/urgency";
import { formatNumericDate, joinDetails } from "@/lib/formatting";
import { useToday } from "@/lib/hooks/useToday";

import { DateTile } from "./DateTile";
import { DeadlineBadge } from "./DeadlineBadge";

export function AgendaRow({ item: { kind, date, title, path } }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const tone = getDeadlineTone(date, useToday());
  return (
    <Card accent={tone ?? "neutral"} onPress={() => router.push(path)}>
      <Row gap="md">
        <DateTile date={date} color={tone} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t(`deadlines.kinds.${kind}`), formatNumericDate(date))}
          </Text>
          <DeadlineBadge deadline={date} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
