import { CaseLoader } from "@/components/cases/CaseLoader";
import { Checklist } from "@/components/documents/Checklist";

export default function ChecklistScreen() {
  return <CaseLoader>{(caseDetail) => <Checklist caseDetail={caseDetail} />}</CaseLoader>;
}
