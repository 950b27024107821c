import House from "lucide-react-native/icons/house";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Button } from "../../../ui/button.tsx";
import { List } from "../../../ui/list.tsx";
import { Actions, Screen } from "../../../ui/screen.tsx";
import { AllowanceSheet, type NamedAllowance } from "./allowance-sheet.tsx";
import { useSettingsText } from "./text.ts";

const ALLOWANCES = graphql(`
  query SmartWorkingAllowances($page: PageInput) {
    page: smartWorkingAllowances(page: $page) {
      items {
        memberId
        name
        fromMonth
        days
      }
      nextOffset
    }
  }
`);

export default function AllowancesScreen(): ReactNode {
  const t = useSettingsText();
  const allowances = usePagedQuery(ALLOWANCES, {});
  const [editing, setEditing] = useState<{ allowance: NamedAllowance | null } | null>(null);
  const add = <Button icon={Plus} label={t("add")} onPress={() => setEditing({ allowance: null })} />;

  return (
    <Screen scroll={false} footer={<Actions>{add}</Actions>}>
      <List
        query={allowances}
        empty={{ icon: House, title: t("empty"), message: t("byPersonHint") }}
        keyOf={({ memberId, fromMonth }) => `${memberId} ${fromMonth}`}
        row={(allowance) => ({
          title: allowance.name,
          subtitle: t("from", { month: allowance.fromMonth }),
          value: t("days", { count: allowance.days }),
          onPress: () => setEditing({ allowance }),
        })}
      />
      {editing && <AllowanceSheet allowance={editing.allowance} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
