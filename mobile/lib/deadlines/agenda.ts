import type { ArrivalPlanItem, CaseResponse, ScanSummaryResponse } from "@/lib/api/generated";
import { getPendingDeadline, isAwaitingUser } from "@/lib/cases/caseSelection";
import type { Catalog } from "@/lib/catalog/catalog";
import type { Dossier } from "@/lib/dossier/dossier";
import { getScanTitle } from "@/lib/scans/scanTitle";
import { parseTypedDate } from "@/lib/validation/validateValue";

export type AgendaItem = {
  kind: "deadline" | "followUp" | "plan" | "expiry";
  date: string;
  title: string;
  path: string;
};

type UndatedItem = Omit<AgendaItem, "date"> & { date: string | null };

function listCaseItems(summary: CaseResponse): UndatedItem[] {
  const item = { title: summary.title, path: `/cases/${summary.id}/steps` };
  return [
    { ...item, kind: "deadline", date: getPendingDeadline(summary) },
    { ...item, kind: "followUp", date: summary.followUpOn },
  ];
}

/** A plan's date is left out once its case is finished, or is due no later. */
function isCoveredByCase({ caseId, caseStatus, deadline }: ArrivalPlanItem, openCases: CaseResponse[]): boolean {
  if (caseStatus === null || deadline === null) return false;
  const caseDeadline = openCases.find(({ id }) => id === caseId)?.deadline ?? null;
  return !isAwaitingUser({ status: caseStatus }) || (caseDeadline !== null && caseDeadline <= deadline);
}

/** A case has one deadline, so a letter that is due later, or is on no case, is listed by itself. */
function listLetterItems(letters: ScanSummaryResponse[], openCases: CaseResponse[], catalog: Catalog): UndatedItem[] {
  return letters
    .filter((letter) => !openCases.some(({ id, deadline }) => id === letter.caseId && deadline === letter.deadline))
    .map((letter) => ({
      kind: "deadline",
      date: letter.deadline,
      title: getScanTitle(letter, catalog),
      path: `/scans/${letter.id}`,
    }));
}

function listExpiryItems(catalog: Catalog, dossier: Dossier): UndatedItem[] {
  return [...catalog.dossierKeys.values()]
    .filter(({ isExpiryDate }) => isExpiryDate)
    .map(({ key, label }) => ({
      kind: "expiry",
      date: parseTypedDate(dossier.values[key] ?? ""),
      title: label,
      path: `/entries/edit?entryKey=${key}`,
    }));
}

/** Every date that the user must keep in mind, earliest first. */
export function buildAgenda(
  openCases: CaseResponse[],
  planItems: ArrivalPlanItem[],
  catalog: Catalog,
  dossier: Dossier,
  letters: ScanSummaryResponse[],
): AgendaItem[] {
  const plannedItems = planItems
    .filter((item) => !isCoveredByCase(item, openCases))
    .map(({ deadline, procedureCode, reason }): UndatedItem => ({
      kind: "plan",
      date: deadline,
      title: catalog.procedures.get(procedureCode)?.title ?? reason,
      path: "/plan",
    }));
  return [
    ...openCases.flatMap(listCaseItems),
    ...listLetterItems(letters, openCases, catalog),
    ...plannedItems,
    ...listExpiryItems(catalog, dossier),
  ]
    .filter((item): item is AgendaItem => item.date !== null)
    .sort((first, second) => first.date.localeCompare(second.date));
}
