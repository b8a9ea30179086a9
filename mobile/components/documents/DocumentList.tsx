import { router } from "expo-router";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { DocumentRequirement } from "@/lib/api/generated";
import { describeRules } from "@/lib/documents/requirementRules";
import { useChecklist } from "@/lib/documents/useChecklist";

import { DocumentStatusBadge } from "./DocumentStatusBadge";

type Props = { requirements: DocumentRequirement[]; procedureCode?: string };

export function DocumentList({ requirements, procedureCode }: Props) {
  return (
    <ListGroup>
      {useChecklist(requirements).map(({ requirement, type, status }) => (
        <ListRow
          key={type.code}
          title={type.name}
          subtitle={describeRules(requirement)}

          onPress={() => router.push({ pathname: `/documents/${type.code}`, params: { procedureCode } })}
        >
          <DocumentStatusBadge status={status} />
        </ListRow>
      ))}
    </ListGroup>
  );
}
