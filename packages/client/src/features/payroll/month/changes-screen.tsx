import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import type { ScreenParams } from "../../../navigation/screen-params.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { Text } from "../../../ui/text.tsx";
import { CHANGE, useChangeText } from "../change-text.ts";
import { useSelectionText } from "./selection.ts";
import { useMonthText } from "./text.ts";

const DIFFERENCES = graphql(
  `
    query PayrollDifferences($month: Month!, $version: Int!, $since: Int, $page: PageInput) {
      page: payrollDifferences(month: $month, version: $version, since: $since, page: $page) {
        items {
          personId
          name
          date
          change {
            ...PayrollChange
          }
        }
        nextOffset
      }
    }
  `,
  [CHANGE],
);

export default function ChangesScreen({ month, version, since }: ScreenParams["payrollChanges"]): ReactNode {
  const t = useMonthText();
  const format = useFormat();
  const changeText = useChangeText();
  const selection = { month, version: Number(version) };
  const selectionText = useSelectionText(selection);
  const differences = usePagedQuery(DIFFERENCES, { ...selection, since: since ? Number(since) : null });

  return (
    <Screen scroll={false}>
      <List
        query={differences}
        header={
          <Text variant="strong">
            {since ? t("comparedWith", { selection: selectionText, version: since }) : selectionText}
          </Text>
        }
        empty={{ icon: CircleCheck, title: t(since ? "backAsItWas" : "noChanges") }}
        keyOf={({ personId, date, change }) => `${personId} ${date} ${change.what}`}
        groupOf={({ personId, name }) => ({ key: personId ?? name, title: name })}
        row={({ date, change }) => ({ title: changeText(change), subtitle: date && format.date(date, "day") })}
      />
    </Screen>
  );
}
