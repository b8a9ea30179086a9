import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

import { Content } from "./Content";
import { Screen } from "./Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <Content>
        <EmptyState icon="compass-outline" title={t("notFound.title")} text={t("notFound.text")}>
          <Button label={t("common.goHome")} onPress={() => router.replace("/")} />
        </EmptyState>
      </Content>
    </Screen>
  );
}
