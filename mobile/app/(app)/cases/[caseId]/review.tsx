import { CaseLoader } from "@/components/cases/CaseLoader";
import { CaseReview } from "@/components/cases/CaseReview";

export default function ReviewScreen() {
  return <CaseLoader>{(caseDetail) => <CaseReview caseDetail={caseDetail} />}</CaseLoader>;
}
