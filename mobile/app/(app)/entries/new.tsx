import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GROUP_ICONS } from "@/components/dossier/groupIcons";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { DossierGroup } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { CUSTOM_KEY_PREFIX, listUnfilledKeys } from "@/lib/dossier/entryList";
import { foldText } from "@/lib/formatting";

export default function NewEntryScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ group?: DossierGroup }>();
  const catalog = useCatalog();
  const dossier = useDossier();
  const [query, setQuery] = useState("");
  const sections = Object.values(DossierGroup)
    .filter((group) => query !== "" || !params.group || group === params.group)
    .map((group) => ({
      group,
      keys: listUnfilledKeys(dossier, catalog, group).filter(({ label }) =>
        foldText(label).includes(foldText(query.trim())),
      ),
    }))
    .filter(({ keys }) => keys.length > 0);

  const openEditor = (entryKey: string) =>
    router.replace({ pathname: "/entries/edit", params: { ...params, entryKey } });

  return (
    <Screen title={t("dossier.add")} leading="close">
      <Content>
        <SearchField label={t("dossier.search")} value={query} onChange={setQuery} />
        <ListGroup>
          <ListRow
            title={t("dossier.custom")}
            subtitle={t("dossier.customHint")}
            leading={<IconTile icon="create-outline" />}
            onPress={() => openEditor(CUSTOM_KEY_PREFIX + randomUUID().replaceAll("-", ""))}
          />
        </ListGroup>
        {sections.map(({ group, keys }) => (
          <Section key={group} title={t(`dossier.groups.${group}`)} icon={GROUP_ICONS[group]}>
            <ListGroup>
              {keys.map(({ key, label }) => (
                <ListRow
                  key={key}
                  title={label}
                  trailing={<Icon name="add" color="link" />}
                  onPress={() => openEditor(key)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      </Content>
    </Screen>
  );
}
