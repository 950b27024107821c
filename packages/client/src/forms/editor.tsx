import type { TadaDocumentNode } from "gql.tada";
import type { ReactNode } from "react";
import { useApiQuery } from "../api/use-api-query.ts";
import { Loaded } from "../ui/loaded.tsx";

interface Props<Stored> {
  /** Takes `$id`, and gives its field the alias `record`. */
  document: TadaDocumentNode<{ record: Stored }, { id: string }>;
  id: string | undefined;
  /** Draws the form: with the record as it is now, or with null for a new one. */
  children: (record: Stored | null) => ReactNode;
}

export function Editor<Stored>({ document, id, children }: Props<Stored>): ReactNode {
  const query = useApiQuery(document, { id: id ?? "" }, { enabled: id !== undefined, fresh: true });
  if (id === undefined) return children(null);
  return <Loaded query={query}>{({ record }) => children(record)}</Loaded>;
}
