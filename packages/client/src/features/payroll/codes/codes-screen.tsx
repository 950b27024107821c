import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { groupBy } from "@hr/rules/group-by";
import { isCodeInUse } from "@hr/rules/payroll/code-set";
import type { ResultOf } from "gql.tada";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Fold } from "../../../forms/fold.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { usePayrollText } from "../text.ts";
import { usePayrollMonth, type MonthOverview } from "../use-payroll-month.ts";
import { CopyCodes } from "./copy-codes.tsx";
import { NumberFields } from "./number-fields.tsx";
import { useCodesText } from "./text.ts";
import { CODE_SET, useCodesForm } from "./use-codes-form.ts";

const CODES = graphql(
  `
    query PayrollCodes {
      payrollCodes {
        ...PayrollCodeSet
      }
    }
  `,
  [CODE_SET],
);

export default function CodesScreen({ month }: { month: CalendarMonth }): ReactNode {
  const t = useCodesText();
  const codes = useApiQuery(CODES, {}, { fresh: true });

  return (
    <Loaded query={usePayrollMonth(month)}>
      {({ overview }) =>
        overview.mayKeepCodes ? (
          <Loaded query={codes}>{({ payrollCodes }) => <CodesForm stored={payrollCodes} overview={overview} />}</Loaded>
        ) : (
          <EmptyState icon={Lock} title={t("keptByHr")} message={t("keptByHrHint")} />
        )
      }
    </Loaded>
  );
}

function CodesForm({ stored, overview }: { stored: ResultOf<typeof CODE_SET>; overview: MonthOverview }): ReactNode {
  const t = useCodesText();
  const words = usePayrollText();
  const { language } = useLocale();
  const { flags } = useWorkplace();
  const form = useCodesForm(stored, overview);
  const { month, state } = overview;
  const items = stored.items.filter((item) => isCodeInUse(item, flags));

  function summaryOf(group: typeof items): string {
    const codes = group.map(({ key }) => form.values.codes[key]).filter(Boolean);
    return codes.length > 0 ? codes.join(" · ") : t("noCodes");
  }

  return (
    <FormScreen form={form}>
      {state !== "open" && (
        <form.Field name="alsoForMonth">
          {(field) => <field.Switch label={t("alsoForMonth", { month })} hint={t("alsoForMonthHint")} />}
        </form.Field>
      )}
      <form.Field name="companyCode">{(field) => <field.Text kind="code" label={words("companyCode")} />}</form.Field>
      <CopyCodes items={items} onCopy={(copied) => form.set("codes", (codes) => ({ ...codes, ...copied }))} />
      {[...groupBy(items, ({ group }) => group)].map(([group, own]) => (
        <Fold key={group} title={t(group)} summary={summaryOf(own)} fields={own.map(({ key }) => `codes.${key}`)}>
          {own.map(({ key, name }) => (
            <form.Field key={key} name={`codes.${key}`}>
              {(field) => <field.Text kind="code" label={name[language]} />}
            </form.Field>
          ))}
        </Fold>
      ))}
      <NumberFields form={form} month={month} />
    </FormScreen>
  );
}
