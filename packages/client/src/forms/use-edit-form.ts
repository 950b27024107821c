import { Refusal } from "@hr/rules/refusals/refusal";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useApi } from "../api/api-context.ts";
import { graphql } from "../api/graphql.ts";
import { reloadNow } from "../api/query-client.ts";
import { useCommonText } from "../text/common-text.ts";
import { useConfirm } from "../ui/overlays/confirm.tsx";
import { isSame, mergeEdits } from "./merge-edits.ts";
import { useForm, type Form } from "./use-form.ts";

const REVISION = graphql(`
  query Revision {
    revision
  }
`);

interface Options<Values> {
  /** Made from a query's latest answer, so that it follows the stored record. */
  initial: Values;
  isNew?: boolean;
  /** Hands the revision on to its mutation, and then leaves the form. */
  save: (values: Values, revision?: number) => Promise<unknown>;
}

/**
 * A form that replaces a stored record. It loads the record again before it saves. If that has changed, the form
 * shows the changes beside what was typed, and saves nothing until it is sent again.
 */
export function useEditForm<Values>({ initial, isNew = false, save }: Options<Values>): Form<Values> {
  const t = useCommonText();
  const api = useApi();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const shown = useRef(initial);
  const stored = useRef(initial);
  useEffect(() => {
    stored.current = initial;
  });

  async function saveUnlessChanged(mine: Values): Promise<unknown> {
    const { revision } = await api.request(REVISION, {});
    await reloadNow(queryClient);
    const versions = { base: shown.current, mine, theirs: stored.current };
    const merged = mergeEdits(versions, "theirs");
    if (isSame(merged, mine)) return save(mine, revision);

    const losesNothing = isSame(merged, mergeEdits(versions, "mine"));
    const question = { title: t("clashTitle"), message: t("clashMessage"), action: t("showTheirs") };
    if (losesNothing || (await confirm(question))) {
      shown.current = versions.theirs;
      form.replace(merged);
    }
    throw new Refusal("STALE_EDIT");
  }

  const form: Form<Values> = useForm({ initial, save: isNew ? save : saveUnlessChanged });
  return form;
}
