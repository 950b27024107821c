import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { ArchivedBadge } from "../../../ui/badge.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useCategoriesText } from "./text.ts";
import { useCategories, type Category } from "./use-categories.ts";

export default function CategoriesScreen(): ReactNode {
  const t = useCategoriesText();
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const query = useCategories({ includeArchived: true });

  function summaryOf({ deducts, policy, unit, needsApproval }: Category): string {
    const balance = deducts ? [format.allowance(policy, unit), t(policy.accrual)] : [t("noBalance")];
    return [...balance, !needsApproval && t("noApproval")].filter(Boolean).join(" · ");
  }

  return (
    <Screen scroll={false} footer={<AddFooter label={t("add")} onPress={() => navigator.open("absenceCategory")} />}>
      <List
        query={{ ...query, data: query.data?.categories }}
        empty={{ icon: TreePalm, title: t("empty") }}
        keyOf={({ id }) => id}
        row={(category) => ({
          title: category.name,
          subtitle: summaryOf(category),
          value: category.payCode,
          trailing: !category.active && <ArchivedBadge />,
          onPress: () => navigator.open("absenceCategory", { id: category.id }),
        })}
      />
    </Screen>
  );
}
