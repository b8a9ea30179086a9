import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { TextCard } from "@/components/ui/TextCard";

const TOPICS = [
  { name: "server", icon: "server-outline" },
  { name: "phone", icon: "phone-portrait-outline" },
  { name: "assistant", icon: "chatbubbles-outline" },
  { name: "withheld", icon: "lock-closed-outline" },
  { name: "others", icon: "people-outline" },
  { name: "rights", icon: "trash-outline" },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <Content>
        {TOPICS.map(({ name, icon }) => (
          <TextCard key={name} icon={icon} title={t(`privacy.${name}.title`)} text={t(`privacy.${name}.text`)} />
        ))}
      </Content>
    </Screen>
  );
}
