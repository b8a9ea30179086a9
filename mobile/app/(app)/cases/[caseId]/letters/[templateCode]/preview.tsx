import { LetterPreview } from "@/components/letters/LetterPreview";
import { TemplateLoader } from "@/components/letters/TemplateLoader";

export default function LetterPreviewScreen() {
  return <TemplateLoader component={LetterPreview} />;
}
