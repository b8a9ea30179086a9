import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { LetterTemplate } from "@/lib/api/generated";
import { useCase } from "@/lib/cases/useCase";
import { useCatalog } from "@/lib/catalog/catalog";
import { useLetterDraftStore } from "@/lib/store/letterDraftStore";

const SECTION_NAMES = ["started", "suggested", "other"] as const;

export default function LetterTemplatesScreen() {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const catalog = useCatalog();
  const caseDetail = useCase(caseId).data;
  const drafts = useLetterDraftStore((state) => state[caseId]);

  function getSectionName({ code }: LetterTemplate) {
    if (drafts?.[code]) return "started";
    return catalog.procedures.get(caseDetail?.procedureCode)?.letterTemplateCodes.includes(code)
      ? "suggested"
      : "other";
  }

  const sections = SECTION_NAMES.map((name) => ({
    name,
    templates: [...catalog.letterTemplates.values()].filter((template) => getSectionName(template) === name),
  })).filter(({ templates }) => templates.length > 0);

  return (
    <Screen title={t("actions.write_letter")} subtitle={caseDetail?.title}>
      <Content>
        {sections.map(({ name, templates }) => (
          <Section key={name} title={t(`letters.sections.${name}`)}>
            <ListGroup>
              {templates.map(({ code, title, purpose }) => (
                <ListRow
                  key={code}
                  title={title}
                  subtitle={purpose}
                  onPress={() => router.push(`/cases/${caseId}/letters/${code}`)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      </Content>
    </Screen>
  );
}
