import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProcedureOverview } from "@/components/guides/ProcedureOverview";
import { StartProcedureButton } from "@/components/guides/StartProcedureButton";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { useCatalog } from "@/lib/catalog/catalog";

export default function ProcedureScreen() {
  const { t } = useTranslation();
  const { procedureCode } = useLocalSearchParams<{ procedureCode: string }>();
  const procedure = useCatalog().procedures.get(procedureCode);
  if (!procedure) return <NotFoundScreen />;
  return (
    <Screen title={procedure.title} subtitle={t(`guides.topics.${procedure.topic}`)}>
      <Content>
        <ProcedureOverview procedure={procedure} />
      </Content>
      <Footer>
        <StartProcedureButton procedureCode={procedureCode} />
      </Footer>
    </Screen>
  );
}
