import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProcedureList } from "@/components/guides/ProcedureList";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { TermRow } from "@/components/terms/TermRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { openConversationWith } from "@/lib/cases/caseNavigation";
import { useCatalog } from "@/lib/catalog/catalog";
import { createCatalogSearch } from "@/lib/catalog/catalogSearch";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useConversationStore } from "@/lib/store/conversationStore";

export default function SearchScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const isOnline = useIsOnline();
  const newCaseId = useConversationStore((state) => state.newCaseId);
  const searchCatalog = useMemo(() => createCatalogSearch(catalog), [catalog]);
  const [query, setQuery] = useState("");
  const { procedures, terms } = searchCatalog(query);
  const hasQuery = query.trim().length > 1;

  return (
    <Screen title={t("search.title")} leading="close">
      <Content>
        <SearchField autoFocus label={t("search.placeholder")} value={query} onChange={setQuery} />
        {!hasQuery && <EmptyState icon="search" title={t("search.emptyTitle")} text={t("search.emptyText")} />}
        {procedures.length > 0 && (
          <Section title={t("search.procedures")}>
            <ProcedureList procedures={procedures} />
          </Section>
        )}
        {terms.length > 0 && (
          <Section title={t("guides.terms")}>
            <ListGroup>
              {terms.map((term) => (
                <TermRow key={term.key} term={term} />
              ))}
            </ListGroup>
          </Section>
        )}
        {hasQuery && procedures.length + terms.length === 0 && (
          <EmptyState icon="search" title={t("search.noResultTitle")} text={t("search.noResultText")}>
            <Button
              icon="chatbubbles-outline"
              label={t("search.ask")}
              disabled={!isOnline}
              onPress={() => openConversationWith(newCaseId, query)}
            />
          </EmptyState>
        )}
      </Content>
    </Screen>
  );
}
