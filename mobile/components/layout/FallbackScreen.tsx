import { useTranslation } from "react-i18next";

import { QueryFallback, type QueryState } from "@/components/ui/QueryFallback";

import { Content } from "./Content";
import { Screen } from "./Screen";

/** A whole screen whose query has no data yet. */
export function FallbackScreen({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <Content>
        <QueryFallback query={query} />
      </Content>
    </Screen>
  );
}
