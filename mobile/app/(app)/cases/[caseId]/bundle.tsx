import { useLocalSearchParams } from "expo-router";

import { CaseLoader } from "@/components/cases/CaseLoader";
import { BundleBuilder } from "@/components/documents/BundleBuilder";

export default function BundleScreen() {
  const { templateCode } = useLocalSearchParams<{ templateCode?: string }>();
  return (
    <CaseLoader>
      {(caseDetail) => <BundleBuilder caseDetail={caseDetail} initialTemplateCode={templateCode} />}
    </CaseLoader>
  );
}
