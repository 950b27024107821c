import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { useReimbursementsText } from "./text.ts";
import { useMyPayments } from "./use-my-payments.ts";

/** Tells a report's owner when and how it was paid. */
export function ReportPayments({ reportId }: { reportId: string }): ReactNode {
  const t = useReimbursementsText();
  const navigator = useNavigator();
  const payments = useMyPayments(reportId).data ?? [];
  if (payments.length === 0) return null;

  return (
    <Section>
      {payments.map(({ id, date, route }) => (
        <Row
          key={id}
          icon={Banknote}
          title={t("paidOn", { date })}
          subtitle={t(route)}
          onPress={() => navigator.open("reimbursement", { id })}
        />
      ))}
    </Section>
  );
}
