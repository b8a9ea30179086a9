import { CaptureScreen } from "@/components/capture/CaptureScreen";

export default function FormLensScreen() {
  return <CaptureScreen kind="form" />;
}
