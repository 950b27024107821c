import type { Journey } from "@hr/rules/expenses/expense";
import { toTypedNumber } from "@hr/rules/input/typed-number";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { useLocale } from "../../../text/locale.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { useExpenseText } from "../text.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { recentRoutes, vehiclesOf } from "./last-choices.ts";
import { useFormText } from "./text.ts";
import type { ExpenseForm } from "./values.ts";

export function JourneyFields({ form, options }: { form: ExpenseForm; options: ExpenseOptions }): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const { tag } = useLocale();
  const vehicles = vehiclesOf(options).map((vehicle) => ({ value: vehicle, label: vehicle }));
  const routes = form.values.journey.km === "" ? recentRoutes(options) : [];
  const take = (route: Journey): void => form.set("journey", { ...route, km: toTypedNumber(route.km, tag) });

  return (
    <>
      <Inline align="flex-start" gap="m">
        <Stack grow>
          <form.Field name="journey.from">{(field) => <field.Text kind="name" label={words("from")} />}</form.Field>
        </Stack>
        <Stack grow>
          <form.Field name="journey.to">{(field) => <field.Text kind="name" label={words("to")} />}</form.Field>
        </Stack>
      </Inline>
      <Inline align="flex-start" gap="m">
        <Stack grow>
          <form.Field name="journey.km">{(field) => <field.Text kind="decimal" label={t("km")} />}</form.Field>
        </Stack>
        <Stack grow>
          <form.Field name="journey.vehicle">
            {(field) => <field.Select label={words("vehicle")} options={vehicles} />}
          </form.Field>
        </Stack>
      </Inline>
      <form.Field name="journey.roundTrip">{(field) => <field.Switch label={t("roundTrip")} />}</form.Field>
      {routes.length > 0 && (
        <Section title={t("recentRoutes")}>
          {routes.map((route) => (
            <Row
              key={`${route.from} – ${route.to}`}
              icon={Route}
              title={`${route.from} – ${route.to}`}
              subtitle={words(route.roundTrip ? "roundTripKm" : "oneWayKm", { km: route.km })}
              onPress={() => take(route)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
