import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useDossier } from "@/lib/dossier/dossier";
import { capitalizeText, formatDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { useToday } from "@/lib/hooks/useToday";

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

export function Greeting() {
  const { t } = useTranslation();
  const [dayPeriod] = useState<ReturnType<typeof getDayPeriod>>(getDayPeriod);
  const firstName = useDossier().values["identity.first_names"]?.split(/[ ,]/)[0];
  const isNameSensitive = useDossier().sensitiveKeys.has("identity.first_names");
  const greeting = t(`home.greeting.${dayPeriod}`);
  return (
    <Column>
      <Text variant="title">{firstName && !isNameSensitive ? `${greeting}, ${firstName}` : greeting}</Text>
      <Text variant="detail" color="textSecondary">
        {capitalizeText(formatDate(useToday(), "EEEE d MMMM", useLanguage()))}
      </Text>
    </Column>
  );
}
