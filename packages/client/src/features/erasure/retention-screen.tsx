import Eraser from "lucide-react-native/icons/eraser";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { Badge } from "../../ui/badge.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { List } from "../../ui/list.tsx";
import { Row } from "../../ui/row.tsx";
import { PeriodSheet } from "./period-sheet.tsx";
import { useErasureText } from "./text.ts";

const RETAINED_LEAVERS = graphql(`
  query RetainedLeavers($search: String!, $page: PageInput) {
    retentionYears
    page: retainedLeavers(search: $search, page: $page) {
      items {
        id
        name
        keptUntil
      }
      nextOffset
    }
  }
`);

export default function RetentionScreen(): ReactNode {
  const t = useErasureText();
  const today = useToday();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const [isEditing, setEditing] = useState(false);
  const leavers = usePagedQuery(RETAINED_LEAVERS, { search });
  const years = leavers.firstAnswer?.retentionYears;

  const header = years !== undefined && (
    <Section footnote={t("periodHint")}>
      <Row title={t("period")} value={t("years", { count: years })} onPress={() => setEditing(true)} />
    </Section>
  );

  return (
    <Screen scroll={false}>
      <List
        query={leavers}
        header={header}
        filters={<SearchField value={search} onChange={setSearch} />}
        empty={{ icon: Eraser, title: t("nobody"), message: t("nobodyHint") }}
        keyOf={({ id }) => id}
        row={({ id, name, keptUntil }) => ({
          title: name,
          subtitle: t(keptUntil < today ? "periodEnded" : "keptUntil", { day: keptUntil }),
          trailing: keptUntil < today && <Badge tone="warning" label={t("due")} />,
          onPress: () => navigator.open("erasePerson", { id }),
        })}
      />
      {isEditing && years !== undefined && <PeriodSheet years={years} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
