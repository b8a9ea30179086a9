import { ListRow } from "@/components/ui/ListRow";
import type { Term } from "@/lib/api/generated";
import { capitalizeText, getFirstSentence } from "@/lib/formatting";
import { openTermSheet } from "@/lib/store/termSheetStore";

export function TermRow({ term }: { term: Term }) {
  return (
    <ListRow
      title={capitalizeText(term.term)}
      subtitle={getFirstSentence(term.explanation)}
      onPress={() => openTermSheet(term)}
    />
  );
}
