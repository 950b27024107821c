import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { PaymentRoute } from "@hr/rules/reimbursements/run";
import { checkRoute } from "@hr/rules/reimbursements/settings";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import type { Paged } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { IbanBadge } from "./iban-badge.tsx";
import type { DuePayee } from "./queries.ts";
import { useRunsText } from "./text.ts";

const PAYER = graphql(`
  query Payer {
    paymentSettings {
      iban
      payCode
    }
  }
`);

export function MissingSettings({ route }: { route: PaymentRoute }): ReactNode {
  const t = useRunsText();
  const failureText = useFailureText();
  const navigator = useNavigator();
  const { currency } = useWorkplace().organisation;
  const payer = useApiQuery(PAYER, {}).data?.paymentSettings;
  const refusal = payer && orRefusal(() => checkRoute(route, payer, currency));
  if (!(refusal instanceof Refusal)) return null;

  const openSettings = { label: t("openSettings"), onPress: () => navigator.open("paymentSettings") };
  return (
    <Banner
      tone="warning"
      message={failureText(refusal)}
      action={refusal.code === "BANK_NEEDS_EURO" ? undefined : openSettings}
    />
  );
}

/** The first page of those who cannot be paid this way. Each opens where it is fixed, and makes room for the next. */
export function MissingDetails({ route, people }: { route: PaymentRoute; people: Paged<DuePayee> }): ReactNode {
  const t = useRunsText();
  const money = useAccountingMoney();
  const navigator = useNavigator();

  function fix(memberId: string): void {
    if (route === "bank") navigator.open("bankAccount", { memberId });
    else navigator.open("personDetails", { id: memberId });
  }

  return (
    <Section title={t(route === "bank" ? "withoutIban" : "withoutNumber")}>
      {people.data?.map((payee) => (
        <Row
          key={payee.memberId}
          title={payee.name}
          value={money.format(payee.amount)}
          trailing={route === "bank" && payee.accountUnconfirmed && <IbanBadge payee={payee} />}
          onPress={() => fix(payee.memberId)}
        />
      ))}
    </Section>
  );
}
