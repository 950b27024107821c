import { MAX_TIMES_IN_A_LINE } from "@hr/rules/terminals/punch-layout";
import type { SplitLine } from "@hr/rules/terminals/read-line";
import type { ReactNode } from "react";
import type { Form } from "../../../../forms/use-form.ts";
import { Button } from "../../../../ui/button.tsx";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { DIRECTIONS, NO_PLACE, type LayoutValues } from "./layout-values.ts";
import { PlaceField } from "./place-fields.tsx";
import { useLayoutText } from "./text.ts";

interface Props {
  form: Form<LayoutValues>;
  example: SplitLine;
}

/** Where a line holds its times, and how it tells In from Out. */
export function LayoutTimeFields({ form, example }: Props): ReactNode {
  const t = useLayoutText();
  const { directions } = form.values;
  return (
    <>
      <form.Field name="directions">
        {(field) => (
          <field.Select label={t("directions")} options={DIRECTIONS.map((value) => ({ value, label: t(value) }))} />
        )}
      </form.Field>
      {directions === "sideBySide" ? (
        <PairFields form={form} example={example} />
      ) : (
        <PlaceField form={form} example={example} name="times[0]" label={t("time")} />
      )}
      {directions === "inField" && (
        <>
          <PlaceField form={form} example={example} name="direction" label={t("direction")} />
          <form.Field name="direction.inValues">
            {(field) => <field.Text kind="code" label={t("inValues")} hint={t("valuesHint")} />}
          </form.Field>
          <form.Field name="direction.outValues">
            {(field) => <field.Text kind="code" label={t("outValues")} />}
          </form.Field>
        </>
      )}
    </>
  );
}

function PairFields({ form, example }: Props): ReactNode {
  const t = useLayoutText();
  const { times } = form.values;
  return (
    <>
      {times.map((_, index) => (
        <PlaceField
          key={index}
          form={form}
          example={example}
          name={`times[${index}]`}
          label={t(index % 2 === 0 ? "nthIn" : "nthOut", { number: Math.floor(index / 2) + 1 })}
        />
      ))}
      <Inline wrap>
        {times.length < MAX_TIMES_IN_A_LINE && (
          <Button
            kind="secondary"
            label={t("addPair")}
            onPress={() => form.set("times", [...times, NO_PLACE, NO_PLACE])}
          />
        )}
        {times.length > 2 && (
          <Button kind="plain" label={t("removePair")} onPress={() => form.set("times", times.slice(0, -2))} />
        )}
      </Inline>
    </>
  );
}
