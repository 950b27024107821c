import { formatIban } from "@hr/rules/reimbursements/bank-account";
import Banknote from "lucide-react-native/icons/banknote";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { Badge } from "../../ui/badge.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { BANK_ACCOUNT } from "./settings/bank-account-query.ts";
import { useReimbursementsText } from "./text.ts";

/** The part of a profile that says where the person's reimbursements go. */
export function ReimbursementsSection({ memberId }: { memberId: string }): ReactNode {
  const t = useReimbursementsText();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const account = useApiQuery(BANK_ACCOUNT, { id: memberId }).data?.record;

  return (
    <Section title={t("reimbursements")}>
      <Row
        icon={Landmark}
        title={t("bankAccount")}
        subtitle={account && (formatIban(account.iban) || t("noIban"))}
        trailing={account?.proposedById ? <Badge tone="warning" label={t("unconfirmed")} /> : null}
        onPress={() => navigator.open("bankAccount", { memberId })}
      />
      {memberId === member.id && (
        <Row icon={Banknote} title={t("received")} onPress={() => navigator.open("reimbursements")} />
      )}
    </Section>
  );
}
