import { CaseLoader } from "@/components/cases/CaseLoader";
import { ProcedureGuide } from "@/components/steps/ProcedureGuide";

export default function ProcedureGuideScreen() {
  return <CaseLoader>{(caseDetail) => <ProcedureGuide caseDetail={caseDetail} />}</CaseLoader>;
}
