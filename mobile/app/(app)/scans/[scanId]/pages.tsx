import { useLocalSearchParams } from "expo-router";

import { LetterPages } from "@/components/letterLens/LetterPages";
import { ScanLoader } from "@/components/scans/ScanLoader";

export default function LetterPagesScreen() {
  const { showsDeadline } = useLocalSearchParams<{ showsDeadline?: string }>();
  return (
    <ScanLoader>
      {(scan) => (
        <LetterPages
          scan={scan}
          evidence={showsDeadline ? (scan.deadlineSource?.evidence ?? scan.unresolvedPeriod) : null}
        />
      )}
    </ScanLoader>
  );
}
