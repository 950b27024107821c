import { parseInput } from "@hr/rules/input/parse-input";
import { bankAccountInput, formatIban } from "@hr/rules/reimbursements/bank-account";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { BANK_ACCOUNT, type PersonsAccount } from "./bank-account-query.ts";
import { ConfirmAccountBanner } from "./confirm-account-banner.tsx";
import { useBankText } from "./text.ts";

const SAVE_ACCOUNT = graphql(`
  mutation SaveBankAccount($input: BankAccountInput!) {
    saveBankAccount(input: $input)
  }
`);

export default function BankAccountScreen({ memberId }: { memberId?: string }): ReactNode {
  const { member } = useWorkplace();
  const id = memberId ?? member.id;
  const account = useApiQuery(BANK_ACCOUNT, { id }, { fresh: true });
  return <Loaded query={account}>{({ record }) => <AccountForm memberId={id} account={record} />}</Loaded>;
}

function AccountForm({ memberId, account }: { memberId: string; account: PersonsAccount }): ReactNode {
  const { name, holder, iban } = account;
  const isOwn = useWorkplace().member.id === memberId;
  const t = useBankText();
  const navigator = useNavigator();
  const saveAccount = useApiMutation(SAVE_ACCOUNT);
  const form = useEditForm({
    initial: { holder, iban: formatIban(iban) },
    async save(values, revision) {
      await saveAccount({ input: parseInput(bankAccountInput, { memberId, ...values }) }, revision);
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <ConfirmAccountBanner memberId={memberId} account={account} />
      <Text colour="muted">{t("paidHere", { name })}</Text>
      <form.Field name="iban">
        {(field) => <field.Text kind="code" label="IBAN" hint={isOwn ? undefined : t("needsConfirming")} />}
      </form.Field>
      <form.Field name="holder">
        {(field) => <field.Text kind="name" label={t("holder")} hint={t("holderHint")} />}
      </form.Field>
    </FormScreen>
  );
}
