import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import type { LetterTemplate } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";

export type LetterScreenProps = { caseId: string; template: LetterTemplate };

/** Renders `component` with the case and the letter template that the route names. */
export function TemplateLoader({ component: Component }: { component: ComponentType<LetterScreenProps> }) {
  const { caseId, templateCode } = useLocalSearchParams<{ caseId: string; templateCode: string }>();
  const template = useCatalog().letterTemplates.get(templateCode);
  return template ? <Component caseId={caseId} template={template} /> : <NotFoundScreen />;
}
