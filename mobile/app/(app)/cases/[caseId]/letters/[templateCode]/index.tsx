import { LetterForm } from "@/components/letters/LetterForm";
import { TemplateLoader } from "@/components/letters/TemplateLoader";

export default function LetterFormScreen() {
  return <TemplateLoader component={LetterForm} />;
}
