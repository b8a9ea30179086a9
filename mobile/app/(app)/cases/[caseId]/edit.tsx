import { CaseEditor } from "@/components/cases/CaseEditor";
import { CaseLoader } from "@/components/cases/CaseLoader";

export default function EditCaseScreen() {
  return <CaseLoader>{(caseDetail) => <CaseEditor summary={caseDetail} />}</CaseLoader>;
}
