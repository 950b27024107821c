import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { defineText } from "../../text/define-text.ts";

export const CHANGE = graphql(`
  fragment PayrollChange on PayrollChange {
    what
    before
    after
  }
`);

const useText = defineText("payrollChange", {
  added: { en: "{{what}}: {{value}} (new)", it: "{{what}}: {{value}} (voce nuova)" },
  removed: { en: "{{what}}: {{value}} (removed)", it: "{{what}}: {{value}} (voce rimossa)" },
});

export function useChangeText(): (change: ResultOf<typeof CHANGE>) => string {
  const t = useText();
  return ({ what, before, after }) => {
    if (before === null) return t("added", { what, value: after ?? "" });
    return after === null ? t("removed", { what, value: before }) : `${what}: ${before} → ${after}`;
  };
}
