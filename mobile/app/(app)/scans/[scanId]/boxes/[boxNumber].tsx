import { useLocalSearchParams } from "expo-router";

import { BoxEditor } from "@/components/formLens/BoxEditor";
import { ScanLoader } from "@/components/scans/ScanLoader";

export default function BoxScreen() {
  const { boxNumber } = useLocalSearchParams<{ boxNumber: string }>();
  return <ScanLoader>{(scan) => <BoxEditor scan={scan} boxNumber={Number(boxNumber)} />}</ScanLoader>;
}
