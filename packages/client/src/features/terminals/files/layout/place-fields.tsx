import type { SplitLine } from "@hr/rules/terminals/read-line";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Form } from "../../../../forms/use-form.ts";
import { Field } from "../../../../ui/fields/field.tsx";
import { Inline, Stack } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space } from "../../../../ui/theme.ts";
import type { LayoutValues } from "./layout-values.ts";
import { useLayoutText } from "./text.ts";

const CHARACTERS_SHOWN = 120;

interface Props {
  form: Form<LayoutValues>;
  name: "code" | "date" | "direction" | `times[${number}]`;
  label: string;
  example: SplitLine;
  /** Asks where the field ends too, if it may span several columns. */
  lastColumnLabel?: string;
}

/** Where a field stands in a line: its column, or its first and last character. */
export function PlaceField({ form, name, label, example, lastColumnLabel }: Props): ReactNode {
  const t = useLayoutText();
  if (typeof example === "string") {
    return (
      <Inline align="flex-start">
        {(["from", "to"] as const).map((end) => (
          <Stack key={end} grow>
            <form.Field name={`${name}.${end}`}>
              {(field) => <field.Text kind="whole" label={t(end, { field: label })} />}
            </form.Field>
          </Stack>
        ))}
      </Inline>
    );
  }

  const columns = example.map((text, index) => ({
    value: String(index + 1),
    label: t("column", { number: index + 1, text: text.trim() }),
  }));
  return (
    <>
      <form.Field name={`${name}.from`} listeners={{ onChange: ({ value }) => form.set(`${name}.to`, value) }}>
        {(field) => <field.Select label={label} options={columns} />}
      </form.Field>
      {lastColumnLabel !== undefined && (
        <form.Field name={`${name}.to`}>
          {(field) => <field.Select label={lastColumnLabel} options={columns} />}
        </form.Field>
      )}
    </>
  );
}

/** Numbers each character of a line, so that nobody has to count. */
export function LineRuler({ line }: { line: string }): ReactNode {
  const t = useLayoutText();
  return (
    <Field label={t("example")}>
      <View accessible role="img" aria-label={line} style={styles.ruler}>
        {line
          .slice(0, CHARACTERS_SHOWN)
          .split("")
          .map((character, index) => (
            <View key={index} style={styles.position}>
              <Text variant="caption" colour="muted">
                {index + 1}
              </Text>
              <Text variant="strong">{character}</Text>
            </View>
          ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: "row", flexWrap: "wrap", rowGap: space.s },
  position: { minWidth: "10%", alignItems: "center" },
});
