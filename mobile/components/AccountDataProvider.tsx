import { useQuery } from "@tanstack/react-query";
import { type PropsWithChildren, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { catalogQuery, dossierQuery } from "@/lib/api/queries";
import { CatalogContext, indexCatalog } from "@/lib/catalog/catalog";
import { buildDossier, DossierContext } from "@/lib/dossier/dossier";
import { useOutboxStore } from "@/lib/store/outboxStore";

import { Content } from "./layout/Content";
import { Screen } from "./layout/Screen";
import { QueryFallback } from "./ui/QueryFallback";

/** Loads the catalog and the dossier, which nearly every signed-in screen reads. */
export function AccountDataProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const catalogResult = useQuery(catalogQuery);
  const dossierResult = useQuery(dossierQuery);
  const edits = useOutboxStore(
    useShallow((state) => state.pendingEdits.filter((edit) => edit.type === "dossierEntry")),
  );
  const catalog = useMemo(() => catalogResult.data && indexCatalog(catalogResult.data), [catalogResult.data]);
  const dossier = useMemo(
    () => catalog && dossierResult.data && buildDossier(dossierResult.data, edits, catalog),
    [catalog, dossierResult.data, edits],
  );

  if (!catalog || !dossier) {
    return (
      <Screen title={t("common.appName")} leading="logo">
        <Content>
          <QueryFallback query={catalog ? dossierResult : catalogResult} />
        </Content>
      </Screen>
    );
  }
  return (
    <CatalogContext value={catalog}>
      <DossierContext value={dossier}>{children}</DossierContext>
    </CatalogContext>
  );
}
