import DoorClosed from "lucide-react-native/icons/door-closed";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Badge } from "../../../ui/badge.tsx";
import { LookupField, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { siteLookup } from "../../organisation/lookups.ts";
import { useShutdownText } from "./text.ts";

const SHUTDOWNS = graphql(`
  query Shutdowns($siteId: Id, $page: PageInput) {
    page: shutdowns(siteId: $siteId, page: $page) {
      items {
        id
        siteName
        start
        end
        note
        covered
        leftOut {
          id
        }
      }
      nextOffset
    }
  }
`);

export default function ShutdownsScreen(): ReactNode {
  const t = useShutdownText();
  const format = useFormat();
  const navigator = useNavigator();
  const [site, setSite] = useState<Choice | null>(null);
  const shutdowns = usePagedQuery(SHUTDOWNS, { siteId: site?.id });

  return (
    <Screen scroll={false} footer={<AddFooter label={t("add")} onPress={() => navigator.open("newShutdown")} />}>
      <List
        query={shutdowns}
        header={
          <LookupField
            optional
            label={t("site")}
            noneLabel={t("allSites")}
            lookup={siteLookup}
            value={site}
            onChange={setSite}
          />
        }
        empty={{ icon: DoorClosed, title: t("empty"), message: t("intro") }}
        keyOf={({ id }) => id}
        row={({ id, siteName, note, covered, leftOut, ...period }) => ({
          title: format.period(period),
          subtitle: [siteName ?? t("allSites"), note].filter(Boolean).join(" · "),
          value: t("people", { count: covered }),
          trailing: leftOut.length > 0 && <Badge tone="warning" label={t("someLeftOut", { count: leftOut.length })} />,
          onPress: () => navigator.open("shutdown", { id }),
        })}
      />
    </Screen>
  );
}
