import { useQueryClient } from "@tanstack/react-query";
import type { TadaDocumentNode } from "gql.tada";
import { useApi } from "./api-context.ts";
import { reloadAfterWrite } from "./query-client.ts";

/** An action that needs a connection. Offline it fails at once, and never fires later. */
export function useApiMutation<Result, Variables extends object>(
  document: TadaDocumentNode<Result, Variables>,
  timeoutMs?: number,
): (variables: Variables, revision?: number) => Promise<Result> {
  const api = useApi();
  const queryClient = useQueryClient();
  // A refusal reloads too: it often means that the screen was out of date.
  return (variables, revision) =>
    api.mutate(document, variables, { timeoutMs, revision }).finally(() => void reloadAfterWrite(queryClient));
}
