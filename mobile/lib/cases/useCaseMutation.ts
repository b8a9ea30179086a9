import { useMutation } from "@tanstack/react-query";

import { cacheCase } from "@/lib/api/cacheUpdates";
import type { CaseDetailResponse } from "@/lib/api/generated";

/** A request that answers with the changed case, which is then shown everywhere. */
export function useCaseMutation<Variables = void>(sendChange: (variables: Variables) => Promise<CaseDetailResponse>) {
  return useMutation({ mutationFn: sendChange, onSuccess: cacheCase });
}
