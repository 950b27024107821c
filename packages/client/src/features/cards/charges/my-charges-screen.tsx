import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { ChargeList } from "./charge-list.tsx";
import { CHARGE } from "./queries.ts";
import { useChargeText } from "./text.ts";

const MY_CHARGES = graphql(
  `
    query MyCharges($page: PageInput) {
      page: myCharges(page: $page) {
        items {
          ...ChargeOutline
        }
        nextOffset
      }
    }
  `,
  [CHARGE],
);

export default function MyChargesScreen(): ReactNode {
  const t = useChargeText();

  return (
    <Screen width="wide" scroll={false}>
      <ChargeList query={usePagedQuery(MY_CHARGES, {})} empty={{ title: t("none"), message: t("noneHint") }} />
    </Screen>
  );
}
