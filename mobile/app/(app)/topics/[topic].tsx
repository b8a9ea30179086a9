import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProcedureList } from "@/components/guides/ProcedureList";
import { SearchButton } from "@/components/guides/SearchButton";
import { Content } from "@/components/layout/Content";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import type { Topic } from "@/lib/api/generated";
import { listTopicProcedures, useCatalog } from "@/lib/catalog/catalog";

export default function TopicScreen() {
  const { t } = useTranslation();
  const { topic } = useLocalSearchParams<{ topic: Topic }>();
  const procedures = listTopicProcedures(useCatalog(), topic);
  if (procedures.length === 0) return <NotFoundScreen />;
  return (
    <Screen
      title={t(`guides.topics.${topic}`)}
      subtitle={t("guides.procedureCount", { count: procedures.length })}
      actions={<SearchButton />}
    >
      <Content>
        <ProcedureList procedures={procedures} />
      </Content>
    </Screen>
  );
}
