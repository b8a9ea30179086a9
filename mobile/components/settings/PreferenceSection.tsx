import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { updateCachedData } from "@/lib/api/cacheUpdates";
import { Language, updateCurrentUser } from "@/lib/api/generated";
import { userQuery } from "@/lib/api/queries";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { APPEARANCES, usePreferencesStore } from "@/lib/store/preferencesStore";

import { ChoiceRow } from "./ChoiceRow";

export function PreferenceSection() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const languageChange = useMutation({
    mutationFn: (language: Language) => updateCurrentUser({ language }),
    onSuccess: (user) => updateCachedData(userQuery, () => user),
  });
  return (
    <Section title={t("settings.preferences")}>
      <ListGroup>
        <ChoiceRow
          icon="language-outline"
          title={t("settings.language")}
          options={Object.values(Language).map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={preferences.language}
          onChange={languageChange.mutate}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t("settings.appearance")}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => usePreferencesStore.setState({ appearance })}
        />
      </ListGroup>
    </Section>
  );
}
