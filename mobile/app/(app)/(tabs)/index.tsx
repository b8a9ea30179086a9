import { useTranslation } from "react-i18next";

import { SearchButton } from "@/components/guides/SearchButton";
import { CaseCard } from "@/components/home/CaseCard";
import { FirstCasePrompt } from "@/components/home/FirstCasePrompt";
import { Greeting } from "@/components/home/Greeting";
import { HomeActions } from "@/components/home/HomeActions";
import { NextStepCard } from "@/components/home/NextStepCard";
import { Content } from "@/components/layout/Content";
import { ContentList } from "@/components/layout/ContentList";
import { Screen } from "@/components/layout/Screen";
import { PlanOffer } from "@/components/plan/PlanOffer";
import { ScanList } from "@/components/scans/ScanList";
import { Column } from "@/components/ui/Flex";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { findNextCase } from "@/lib/cases/caseSelection";
import { useCaseList } from "@/lib/cases/useCaseList";
import { usePullToRefresh } from "@/lib/hooks/usePullToRefresh";

export default function HomeScreen() {
  const { t } = useTranslation();
  const { query, cases } = useCaseList();
  const refreshProps = usePullToRefresh();
  const nextCase = findNextCase(cases ?? []);
  const entryPoints = (
    <>
      <HomeActions />
      <PlanOffer skippable />
    </>
  );

  return (
    <Screen title={t("common.appName")} leading="logo" actions={<SearchButton />}>
      {cases?.length ? (
        <ContentList
          {...refreshProps}
          data={cases}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CaseCard summary={item} />}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          ListFooterComponent={<ScanList caseId={null} />}
          ListHeaderComponent={
            <Column gap="md">
              <Greeting />
              {nextCase && <NextStepCard summary={nextCase} />}
              {entryPoints}
              <Section title={t("home.cases")} />
            </Column>
          }
        />
      ) : (
        <Content refreshable>
          <Greeting />
          {cases ? (
            <FirstCasePrompt>
              {entryPoints}
              <ScanList caseId={null} />
            </FirstCasePrompt>
          ) : (
            <QueryFallback query={query} />
          )}
        </Content>
      )}
    </Screen>
  );
}
