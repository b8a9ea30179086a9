import { useLocalSearchParams } from "expo-router";

import { LetterDateEditor } from "@/components/letterLens/LetterDateEditor";
import { ScanLoader } from "@/components/scans/ScanLoader";

export default function LetterDateScreen() {
  const { dateName } = useLocalSearchParams<{ dateName: string }>();
  return (
    <ScanLoader>
      {(scan) => <LetterDateEditor scan={scan} dateName={dateName === "receivedOn" ? dateName : "deadline"} />}
    </ScanLoader>
  );
}
