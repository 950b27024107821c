import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList } from "../../../forms/setting-list.tsx";
import { AllowanceSheet } from "./allowance-sheet.tsx";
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

  return (
    <SettingList
      query={usePagedQuery(ALLOWANCES, {})}
      empty={{ icon: House, title: t("empty"), message: t("byPersonHint") }}
      addLabel={t("add")}
      keyOf={({ memberId, fromMonth }) => `${memberId} ${fromMonth}`}
      row={(allowance) => ({
        title: allowance.name,
        subtitle: t("from", { month: allowance.fromMonth }),
        value: t("days", { count: allowance.days }),
      })}
      sheet={(props) => <AllowanceSheet {...props} />}
    />
  );
}
