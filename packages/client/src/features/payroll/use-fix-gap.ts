import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";

export const GAP = graphql(`
  fragment PayrollGap on PayrollGap {
    kind
    personId
    name
    what
  }
`);

/** Opens the screen on which HR sets what is missing. */
export function useFixGap(): (gap: ResultOf<typeof GAP>) => void {
  const { open } = useNavigator();
  return ({ kind, personId }) => {
    if (!personId || kind === "payCode") open("payCodes");
    else if (kind === "certificate") open("personLeave", { memberId: personId });
    else open("personDetails", { id: personId });
  };
}
