import type { TadaDocumentNode } from "gql.tada";
import { useApiMutation } from "../api/use-api-mutation.ts";

const TIMEOUT_MS = 120_000;

/** A large file waits its turn on the server, and then takes longer than other requests may. */
export function useImportMutation<Result, Variables extends object>(
  document: TadaDocumentNode<Result, Variables>,
): (variables: Variables) => Promise<Result> {
  return useApiMutation(document, TIMEOUT_MS);
}
