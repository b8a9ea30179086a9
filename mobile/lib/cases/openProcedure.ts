import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import { cacheCase } from "@/lib/api/cacheUpdates";
import * as api from "@/lib/api/generated";
import { openCasesQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { flushOutbox } from "@/lib/sync/flushOutbox";

import { findResumableCase } from "./caseSelection";

type Options = { preferredCaseId?: string; deadline?: string | null };

async function findOrStartCase(
  request: api.StartProcedureRequest,
  { preferredCaseId, deadline }: Options,
): Promise<string> {
  // The server picks the steps from the dossier, so it needs the latest answers.
  await flushOutbox();
  const openCases = await queryClient.fetchQuery({
    ...openCasesQuery,
    staleTime: 0,
    networkMode: "always",
    retry: false,
  });
  const resumableCase = request.procedureCode && findResumableCase(openCases, request.procedureCode);
  if (resumableCase) return resumableCase.id;

  const emptyCase = openCases.find(({ id, stepCount }) => id === preferredCaseId && stepCount === 0);
  const { id } = emptyCase ?? (await api.createCase({ id: randomUUID() }));
  if (deadline) await api.updateCase(id, { deadline });
  cacheCase(await api.startProcedure(id, request));
  return id;
}

/** Opens the Procedure Guide on the case already under way, else on the preferred case if it has no steps, else on a new one. */
export async function openProcedure(request: api.StartProcedureRequest, options: Options = {}): Promise<void> {
  router.push(`/cases/${await findOrStartCase(request, options)}/steps`);
}
