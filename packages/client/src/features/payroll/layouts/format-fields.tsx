import type { CalendarDate } from "@hr/rules/calendar/dates";
import {
  DATE_FORMATS,
  HOURS_FORMATS,
  LAYOUT_ENCODINGS,
  LAYOUT_EXTENSIONS,
  SEPARATORS,
  type Layout,
} from "@hr/rules/payroll/layout";
import { HOURS_WRITERS, writeDate } from "@hr/rules/payroll/layout-rows";
import type { ReactNode } from "react";
import type { Form } from "../../../forms/use-form.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { useLayoutText } from "./text.ts";

const EXAMPLE_MINUTES = 7 * 60 + 30;

/** Each format is chosen by an example, so that nobody types a pattern. */
export function FormatFields({ form, day }: { form: Form<Layout>; day: CalendarDate }): ReactNode {
  const t = useLayoutText();
  const dates = DATE_FORMATS.map((value) => ({ value, label: writeDate(day, value) }));
  const hours = HOURS_FORMATS.map((value) => ({ value, label: HOURS_WRITERS[value](EXAMPLE_MINUTES) }));
  const separators = SEPARATORS.map((value) => ({ value, label: t(value) }));
  const encodings = LAYOUT_ENCODINGS.map((value) => ({ value, label: t(value) }));
  const extensions = LAYOUT_EXTENSIONS.map((value) => ({ value, label: `.${value}` }));

  return (
    <Section padded title={t("formats")}>
      <form.Field name="hoursFormat">
        {(field) => <field.Segments label={t("hoursFormat")} options={hours} />}
      </form.Field>
      <form.Field name="dateFormat">
        {(field) => <field.Select label={t("dateFormat", { day })} options={dates} />}
      </form.Field>
      {form.values.kind === "delimited" && (
        <>
          <form.Field name="separator">
            {(field) => <field.Select label={t("separator")} options={separators} />}
          </form.Field>
          <form.Field name="hasHeadings">{(field) => <field.Switch label={t("hasHeadings")} />}</form.Field>
          <form.Field name="encoding">
            {(field) => <field.Segments label={t("encoding")} options={encodings} />}
          </form.Field>
        </>
      )}
      <form.Field name="extension">
        {(field) => <field.Segments label={t("extension")} options={extensions} />}
      </form.Field>
    </Section>
  );
}
