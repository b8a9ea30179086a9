import { addMonths } from "date-fns/addMonths";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { AgendaItem } from "@/lib/deadlines/agenda";
import { listMonthWeeks } from "@/lib/deadlines/monthGrid";
import { capitalizeText, formatDate, formatIsoDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { MAX_BAR_FONT_SCALE, spacing } from "@/lib/theme/metrics";

import { CalendarDay } from "./CalendarDay";

type Props = {
  agenda: AgendaItem[];
  today: string;
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
};

export function MonthCalendar({ agenda, today, selectedDate, onSelect }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(parseISO(today), monthOffset);
  const weeks = listMonthWeeks(formatIsoDate(month));

  return (
    <Card style={styles.card}>
      <Row spaceBetween>
        <IconButton
          icon="chevron-back"
          label={t("deadlines.previousMonth")}
          color="link"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text role="heading" variant="subtitle" aria-live="polite">
          {capitalizeText(formatDate(formatIsoDate(month), "MMMM yyyy", language))}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("deadlines.nextMonth")}
          color="link"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Column key={date} fill>
            <Text variant="label" color="textSecondary" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatDate(date, "EEEEE", language)}
            </Text>
          </Column>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} style={styles.week}>
          {week.map((date) => (
            <Column key={date} fill>
              {isSameMonth(parseISO(date), month) && (
                <CalendarDay
                  date={date}
                  today={today}
                  itemCount={agenda.filter((item) => item.date === date).length}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date === selectedDate ? null : date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 2 },
  week: { columnGap: 2 },
});
