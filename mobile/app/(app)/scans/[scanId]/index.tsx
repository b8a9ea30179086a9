import { FormResult } from "@/components/formLens/FormResult";
import { YearConfirmation } from "@/components/formLens/YearConfirmation";
import { LetterResult } from "@/components/letterLens/LetterResult";
import { ScanLoader } from "@/components/scans/ScanLoader";
import type { ScanResponse } from "@/lib/api/generated";

function renderResult(scan: ScanResponse) {
  if (scan.kind === "letter") return <LetterResult scan={scan} />;
  return scan.needsYearConfirmation ? <YearConfirmation scan={scan} /> : <FormResult scan={scan} />;
}

export default function ScanScreen() {
  return <ScanLoader>{renderResult}</ScanLoader>;
}
