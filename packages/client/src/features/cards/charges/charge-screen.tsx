import { cardName } from "@hr/rules/cards/card";
import { moneyOnReceipt } from "@hr/rules/cards/charge";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { ChargeActions } from "./charge-actions.tsx";
import { ChargeBadge } from "./charge-badge.tsx";
import { ExpenseRow } from "./expense-row.tsx";
import { Offer } from "./offer.tsx";
import { ONE_CHARGE, type ChargeDetail } from "./queries.ts";
import { useChargeText } from "./text.ts";

export default function ChargeScreen({ id }: { id: string }): ReactNode {
  const t = useChargeText();

  return (
    <Loaded query={useApiQuery(ONE_CHARGE, { id })}>
      {({ charge }) => (
        <Screen>
          <ChargeHeading charge={charge} />
          {charge.state === "private" && <Banner tone="muted" message={t("privateHint")} />}
          {charge.state === "setAside" && <Banner tone="muted" message={charge.reason} />}
          {charge.offers.map((expense) => (
            <Offer key={expense.id} charge={charge} expense={expense} />
          ))}
          {charge.expense && !charge.isOpen && (
            <Section title={t("itsExpense")}>
              <ExpenseRow expense={charge.expense} />
            </Section>
          )}
          <ChargeActions charge={charge} />
        </Screen>
      )}
    </Loaded>
  );
}

function ChargeHeading({ charge }: { charge: ChargeDetail }): ReactNode {
  const format = useFormat();
  const original = moneyOnReceipt(charge);
  const details = [
    format.date(charge.date),
    original.currency !== charge.currency && format.money(original.amount, original.currency),
    charge.holderName,
    cardName(charge),
  ];

  return (
    <Stack gap="xs" align="center">
      <Text variant="figure">{format.money(charge.amount, charge.currency)}</Text>
      <Text variant="strong" align="center">
        {charge.merchant}
      </Text>
      <Text variant="small" colour="muted" align="center">
        {details.filter(Boolean).join(" · ")}
      </Text>
      <ChargeBadge state={charge.state} />
    </Stack>
  );
}
