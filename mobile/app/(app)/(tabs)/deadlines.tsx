import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AgendaRow } from "@/components/deadlines/AgendaRow";
import { MonthCalendar } from "@/components/deadlines/MonthCalendar";
import { ReminderStatus } from "@/components/deadlines/ReminderStatus";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { TextCard } from "@/components/ui/TextCard";
import { useAgenda } from "@/lib/deadlines/useAgenda";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useToday } from "@/lib/hooks/useToday";

export default function DeadlinesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const { query, agenda } = useAgenda();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const shownItems = agenda?.filter(({ date }) => selectedDate === null || date === selectedDate) ?? [];
  const sections = [
    { title: t("deadlines.past"), items: shownItems.filter(({ date }) => date < today) },
    { title: t("deadlines.upcoming"), items: shownItems.filter(({ date }) => date >= today) },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen title={t("tabs.deadlines")} leading="logo">
      <Content refreshable>
        {agenda ? (
          <MonthCalendar agenda={agenda} today={today} selectedDate={selectedDate} onSelect={setSelectedDate} />
        ) : (
          <QueryFallback query={query} />
        )}
        {agenda?.length === 0 && (
          <TextCard icon="calendar-outline" title={t("deadlines.emptyTitle")} text={t("deadlines.emptyText")}>
            <Button
              icon="mail-open-outline"
              label={t("letterLens.scan")}
              disabled={!isOnline}
              onPress={() => router.push("/letter-lens")}
            />
          </TextCard>
        )}
        {sections.map(({ title, items }) => (
          <Section key={title} title={title}>
            {items.map((item) => (
              <AgendaRow key={item.kind + item.path + item.title} item={item} />
            ))}
          </Section>
        ))}
        {selectedDate !== null && (
          <Button variant="text" label={t("deadlines.showAll")} onPress={() => setSelectedDate(null)} />
        )}
        {sections.length > 0 && <ReminderStatus />}
      </Content>
    </Screen>
  );
}
