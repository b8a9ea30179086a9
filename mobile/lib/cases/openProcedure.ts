import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import { cacheCase } from "@/lib/api/cacheUpdates";
import * as api from "@/lib/api/generated";
import { arrivalPlanQuery, openCasesQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { useSessionStore } from "@/lib/store/sessionStore";
import { flushOutbox } from "@/lib/sync/flushOutbox";

import { findResumableCase } from "./caseSelection";

const FRESH_FETCH = { staleTime: 0, networkMode: "always", retry: false } as const;

/** Ids of the cases whose start failed midway, so that a retry leaves no empty case behind. */
const unstartedCaseIds = new Map<string, string>();

async function findOrStartCase(request: api.StartProcedureRequest, preferredCaseId?: string): Promise<string> {
  // The server picks the steps from the dossier, so it needs the latest answers.
  await flushOutbox();
  const openCases = await queryClient.fetchQuery({
    ...openCasesQuery,
    ...FRESH_FETCH,
  });
  const resumableCase = request.procedureCode && findResumableCase(openCases, request.procedureCode);
  if (resumableCase) return resumableCase.id;

  const emptyCase = openCases.find(({ id, stepCount }) => id === preferredCaseId && stepCount === 0);
  const plan = await queryClient.fetchQuery({ ...arrivalPlanQuery, ...FRESH_FETCH });
  const plannedDeadline = plan.items.find(({ procedureCode }) => procedureCode === request.procedureCode)?.deadline;
  const attemptKey = JSON.stringify([useSessionStore.getState().session?.userId, request]);
  const newCaseId = unstartedCaseIds.get(attemptKey) ?? randomUUID();
  unstartedCaseIds.set(attemptKey, newCaseId);
  const { id, deadline } = emptyCase ?? (await api.createCase({ id: newCaseId }));
  if (plannedDeadline && !deadline) await api.updateCase(id, { deadline: plannedDeadline });
  cacheCase(await api.startProcedure(id, request));
  unstartedCaseIds.delete(attemptKey);
  return id;
}

/** Opens the Procedure Guide on the case already under way, else on the preferred case if it has no steps, else on a new one. */
export async function openProcedure(request: api.StartProcedureRequest, preferredCaseId?: string): Promise<void> {
  router.push(`/cases/${await findOrStartCase(request, preferredCaseId)}/steps`);
}
