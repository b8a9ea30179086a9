import { router } from "expo-router";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { Procedure } from "@/lib/api/generated";
import { getFirstSentence } from "@/lib/formatting";

export function ProcedureList({ procedures }: { procedures: Procedure[] }) {
  return (
    <ListGroup>
      {procedures.map(({ code, title, summary }) => (
        <ListRow
          key={code}
          title={title}
          subtitle={getFirstSentence(summary)}
          onPress={() => router.push(`/procedures/${code}`)}
        />
      ))}
    </ListGroup>
  );
}
