import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import type { Loading } from "../../../api/use-api-query.ts";
import type { DatedValues } from "../../../forms/use-dated-values.ts";
import type { Form } from "../../../forms/use-form.ts";

/** The form of a shift, schedule or contract. `Part` is what of its values has dated versions. */
export interface VersionedForm<Values, Part> {
  form: Form<Values>;
  dated: DatedValues<Part>;
  previewSheet: ReactNode;
}

/** Adds to a query the record of its list that is being edited, or null for a new one. An unknown id is refused. */
export function withRecord<Data, Stored extends { id: string }>(
  query: Loading<Data>,
  listOf: (data: Data) => Stored[],
  id: string | undefined,
): Loading<Data & { record: Stored | null }> {
  const { data } = query;
  if (!data) return { ...query, data: undefined };

  const record = listOf(data).find((stored) => stored.id === id) ?? null;
  return { ...query, data: { ...data, record }, error: id && !record ? new Refusal("NOT_ALLOWED") : query.error };
}
