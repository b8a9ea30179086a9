import { useTranslation } from "react-i18next";

import { SearchButton } from "@/components/guides/SearchButton";
import { ContentList } from "@/components/layout/ContentList";
import { Screen } from "@/components/layout/Screen";
import { TermRow } from "@/components/terms/TermRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { useCatalog } from "@/lib/catalog/catalog";

const frenchCollator = new Intl.Collator("fr");

export default function GlossaryScreen() {
  const { t } = useTranslation();
  const terms = [...useCatalog().terms.values()].sort((first, second) =>
    frenchCollator.compare(first.term, second.term),
  );
  return (
    <Screen
      title={t("guides.glossary")}
      subtitle={t("guides.termCount", { total: terms.length })}
      actions={<SearchButton />}
    >
      <ContentList
        data={terms}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <ListGroup>
            <TermRow term={item} />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
