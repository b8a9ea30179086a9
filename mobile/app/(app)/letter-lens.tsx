import { CaptureScreen } from "@/components/capture/CaptureScreen";

export default function LetterLensScreen() {
  return <CaptureScreen kind="letter" />;
}
