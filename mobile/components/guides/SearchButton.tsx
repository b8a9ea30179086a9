import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";

export function SearchButton() {
  const { t } = useTranslation();
  return <IconButton icon="search" label={t("search.title")} color="onHeader" onPress={() => router.push("/search")} />;
}
