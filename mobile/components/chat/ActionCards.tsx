import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { type Catalog, useCatalog } from "@/lib/catalog/catalog";
import type { Action } from "@/lib/conversation/useActionRunner";
import { useDossier } from "@/lib/dossier/dossier";
import { formatValue } from "@/lib/fields/fieldValue";
import { formatNumericDate, joinDetails } from "@/lib/formatting";
import { useIsOnline } from "@/lib/hooks/useIsOnline";

const ACTION_ICONS: Record<Action["type"], IconName> = {
  start_procedure: "play",
  open_form_lens: "scan-outline",
  add_to_dossier: "folder-outline",
  mark_step_done: "checkbox-outline",
  set_deadline: "calendar-outline",
  write_letter: "create-outline",
};

// These only open a screen. Running any other twice could undo a later edit.
const REPEATABLE_TYPES: Action["type"][] = ["start_procedure", "open_form_lens", "write_letter"];

const NEXT_TILE_COLORS = { color: "onPrimary", backgroundColor: "primary" } as const;

/** Names exactly what a tap will change. */
function describeAction({ type, label, payload }: Action, catalog: Catalog): string {
  if (type === "set_deadline") return formatNumericDate(payload.deadline);
  if (type !== "add_to_dossier") return label;
  const definition = catalog.dossierKeys.get(payload.dossierKey);
  return joinDetails(label, definition && payload.value && formatValue(definition, payload.value));
}

type Props = { actions: Action[]; onRun: (action: Action, index: number) => Promise<void> };

export function ActionCards({ actions, onRun }: Props) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const dossier = useDossier();
  const isOnline = useIsOnline();
  const actionMutation = useMutation({
    mutationFn: ({ action, index }: { action: Action; index: number }) => onRun(action, index),
  });

  return actions.map((action, index) => {
    const { type, payload } = action;
    const isDone = action.done && (type !== "add_to_dossier" || dossier.entries.has(payload.dossierKey));
    const isNext = index === 0 && !isDone;
    const isResuming = type === "start_procedure" && payload.existingCaseId !== null;
    return (
      <ListGroup key={index} highlighted={isNext}>
        <ListRow
          title={t(isResuming ? "actions.resume" : `actions.${type}`)}
          subtitle={describeAction(action, catalog)}
          leading={<IconTile icon={ACTION_ICONS[type]} {...(isNext && NEXT_TILE_COLORS)} />}
          disabled={!isOnline || actionMutation.isPending}
          onPress={
            !isDone || REPEATABLE_TYPES.includes(type) ? () => actionMutation.mutate({ action, index }) : undefined
          }
        >
          {isDone && <Badge tone="success" icon="checkmark" label={t("common.done")} />}
        </ListRow>
      </ListGroup>
    );
  });
}
