import { formatIban } from "@hr/rules/reimbursements/bank-account";
import type { ResultOf } from "gql.tada";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { ACCOUNTS_TO_CONFIRM } from "./accounts-to-confirm.ts";
import { useBankText } from "./text.ts";

const CONFIRM_ACCOUNTS = graphql(`
  mutation ConfirmBankAccounts($accounts: [BankAccountInput!]!) {
    confirmBankAccounts(accounts: $accounts)
  }
`);

const AT_ONCE = 200;

type Account = ResultOf<typeof ACCOUNTS_TO_CONFIRM>["page"]["items"][number];

export default function AccountsToConfirmScreen(): ReactNode {
  const t = useBankText();
  const query = useApiQuery(ACCOUNTS_TO_CONFIRM, { page: { limit: AT_ONCE } }, { fresh: true });
  return (
    <Loaded query={query}>
      {({ page: { items, nextOffset } }) =>
        items.length === 0 ? (
          <Screen>
            <EmptyState icon={CircleCheck} title={t("noneWaits")} message={t("needsConfirming")} />
          </Screen>
        ) : (
          <Accounts accounts={items} hasMore={nextOffset !== null} />
        )
      }
    </Loaded>
  );
}

/** An account that changes while the screen is open loses its tick. */
function keyOf({ memberId, holder, iban }: Account): string {
  return [memberId, holder, iban].join();
}

function Accounts({ accounts, hasMore }: { accounts: Account[]; hasMore: boolean }): ReactNode {
  const t = useBankText();
  const confirmAccounts = useApiMutation(CONFIRM_ACCOUNTS);
  const [ticked, setTicked] = useState<string[]>([]);
  const chosen = accounts.filter((account) => ticked.includes(keyOf(account)));
  const unshared = accounts.filter(({ isShared }) => !isShared);

  function toggle(key: string): void {
    setTicked(ticked.includes(key) ? ticked.filter((other) => other !== key) : [...ticked, key]);
  }

  function detailsOf({ name, holder, iban, proposedByName, isShared }: Account): string {
    const lines = [
      formatIban(iban),
      holder !== name && `${t("holder")}: ${holder}`,
      t("from", { name: proposedByName }),
      isShared && t("shared"),
    ];
    return lines.filter(Boolean).join("\n");
  }

  async function confirmChosen(): Promise<void> {
    await confirmAccounts({ accounts: chosen.map(({ memberId, holder, iban }) => ({ memberId, holder, iban })) });
    showToast(t("confirmedMany", { count: chosen.length }));
  }

  return (
    <Screen
      footer={
        <Actions>
          <Button
            kind="secondary"
            label={t("selectAll")}
            onPress={() => setTicked([...chosen, ...unshared].map(keyOf))}
          />
          <Button
            label={t("confirmMany", { number: chosen.length })}
            disabled={chosen.length === 0}
            onPress={confirmChosen}
          />
        </Actions>
      }
    >
      <Banner message={t("compare")} />
      <Section footnote={hasMore ? t("moreFollow") : undefined}>
        {accounts.map((account) => (
          <ChoiceRow
            key={account.memberId}
            role="checkbox"
            title={account.name}
            subtitle={detailsOf(account)}
            checked={chosen.includes(account)}
            onPress={() => toggle(keyOf(account))}
          />
        ))}
      </Section>
    </Screen>
  );
}
