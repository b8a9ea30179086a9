import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DossierGroupSection } from "@/components/dossier/DossierGroupSection";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { DossierGroup } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";

export default function DossierScreen() {
  const { t } = useTranslation();
  const isEmpty = useDossier().entries.size === 0;
  return (
    <Screen
      title={t("tabs.dossier")}
      leading="logo"
      actions={
        <IconButton icon="add" label={t("dossier.add")} color="onHeader" onPress={() => router.push("/entries/new")} />
      }
    >
      <Content refreshable>
        {isEmpty && <Notice tone="primary" title={t("dossier.emptyTitle")} text={t("dossier.emptyText")} />}
        {Object.values(DossierGroup).map((group) => (
          <DossierGroupSection key={group} group={group} />
        ))}
      </Content>
    </Screen>
  );
}
