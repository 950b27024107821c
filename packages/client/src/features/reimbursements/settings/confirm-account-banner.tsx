import { Refusal } from "@hr/rules/refusals/refusal";
import { formatIban } from "@hr/rules/reimbursements/bank-account";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { PersonsAccount } from "./bank-account-query.ts";
import { useBankText } from "./text.ts";

const CONFIRM_ACCOUNT = graphql(`
  mutation ConfirmBankAccount($input: BankAccountInput!) {
    confirmBankAccount(input: $input)
  }
`);

/** Draws nothing for an account that is in use. */
export function ConfirmAccountBanner({ memberId, account }: { memberId: string; account: PersonsAccount }): ReactNode {
  const t = useBankText();
  const failureText = useFailureText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const confirmAccount = useApiMutation(CONFIRM_ACCOUNT);
  const { name, holder, iban, proposedById, proposedByName } = account;

  async function askToConfirm(): Promise<void> {
    const title = memberId === member.id ? t("isYours") : t("isTheirs", { name });
    if (!(await confirm({ title, message: `${formatIban(iban)}\n${holder}`, action: t("itIs") }))) return;
    await confirmAccount({ input: { memberId, holder, iban } });
    showToast(t("confirmed"));
    navigator.back();
  }

  if (proposedByName === null) return null;
  if (proposedById === member.id) {
    return <Banner tone="warning" title={t("notInUse")} message={failureText(new Refusal("ACCOUNT_ENTERED_BY_YOU"))} />;
  }
  return (
    <Banner
      tone="warning"
      title={t("notInUse")}
      message={t("enteredBy", { name: proposedByName })}
      action={{ label: t("confirm"), onPress: askToConfirm }}
    />
  );
}
