import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { SearchButton } from "@/components/guides/SearchButton";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { PlanOffer } from "@/components/plan/PlanOffer";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Topic } from "@/lib/api/generated";
import { listTopicProcedures, useCatalog } from "@/lib/catalog/catalog";

const TOPIC_ICONS: Record<Topic, IconName> = {
  residence: "id-card-outline",
  tax: "receipt-outline",
  health: "medkit-outline",
  housing: "home-outline",
  family: "people-outline",
  driving: "car-outline",
  work_and_money: "briefcase-outline",
};

export default function GuidesScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <Screen title={t("tabs.guides")} leading="logo" actions={<SearchButton />}>
      <Content refreshable>
        <PlanOffer />
        <Section title={t("guides.byTopic")}>
          <ListGroup>
            {Object.values(Topic).map((topic) => (
              <ListRow
                key={topic}
                title={t(`guides.topics.${topic}`)}
                subtitle={t("guides.procedureCount", { count: listTopicProcedures(catalog, topic).length })}
                leading={<IconTile icon={TOPIC_ICONS[topic]} />}
                onPress={() => router.push(`/topics/${topic}`)}
              />
            ))}
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            title={t("guides.glossary")}
            subtitle={t("guides.termCount", { total: catalog.terms.size })}
            leading={<IconTile icon="book-outline" />}
            onPress={() => router.push("/glossary")}
          />
        </ListGroup>
      </Content>
    </Screen>
  );
}
