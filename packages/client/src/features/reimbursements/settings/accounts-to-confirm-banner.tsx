import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { ACCOUNTS_TO_CONFIRM } from "./accounts-to-confirm.ts";
import { useBankText } from "./text.ts";

export function AccountsToConfirmBanner(): ReactNode {
  const t = useBankText();
  const navigator = useNavigator();
  const waiting = useApiQuery(ACCOUNTS_TO_CONFIRM, { page: { limit: 1 } }).data?.page.items ?? [];
  if (waiting.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t("someWait")}
      action={{ label: t("review"), onPress: () => navigator.open("accountsToConfirm") }}
    />
  );
}
