import { CaseLoader } from "@/components/cases/CaseLoader";
import { SubmissionForm } from "@/components/cases/SubmissionForm";

export default function SubmissionScreen() {
  return <CaseLoader>{(caseDetail) => <SubmissionForm summary={caseDetail} />}</CaseLoader>;
}
