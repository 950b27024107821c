import { MAX_SPLITS } from "@hr/rules/expenses/expense";
import { usesProjects } from "@hr/rules/organisation/areas";
import { sumOf } from "@hr/rules/sum";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { projectLookup } from "../../projects/lookups.ts";
import { useExpenseText } from "../text.ts";
import type { FieldsProps } from "./cost-fields.tsx";
import { useFormText } from "./text.ts";

/** The parts of the amount that go to another category or project. */
export function SplitFields(props: FieldsProps): ReactNode {
  const t = useFormText();
  const { form, preview } = props;
  const { splits, categoryId } = form.values;
  const { amount, currency, category } = preview.facts;
  const rest = amount !== null && amount - sumOf(preview.facts.splits, (split) => split.amount);
  const add = (): void => form.set("splits", [...splits, { amount: "", categoryId, project: null }]);

  return (
    <>
      {splits.map((_, index) => (
        <Part key={index} {...props} index={index} />
      ))}
      {splits.length > 0 && rest !== false && category && (
        <FieldNote hint={t("restOfSplit", { amount: rest, currency, category: category.name })} />
      )}
      {splits.length < MAX_SPLITS && <Button kind="plain" icon={Plus} label={t("addSplit")} onPress={add} />}
    </>
  );
}

function Part({ form, options, index }: FieldsProps & { index: number }): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const { splits } = form.values;
  const hasProjects = usesProjects(useWorkplace().flags);
  const number = index + 1;
  const categories = options.categories
    .filter(({ id, kind, active }) => kind === "purchase" && (active || id === splits[index]?.categoryId))
    .map(({ id, name }) => ({ value: id, label: name }));
  const remove = (): void =>
    form.set(
      "splits",
      splits.filter((_, other) => other !== index),
    );

  return (
    <Section
      padded
      title={t("part", { number })}
      aside={<IconButton icon={X} label={t("removePart", { number })} onPress={remove} />}
    >
      <form.Field name={`splits[${index}].amount`}>
        {(field) => <field.Text kind="decimal" label={t("partAmount", { number })} />}
      </form.Field>
      <form.Field name={`splits[${index}].categoryId`}>
        {(field) => <field.Select label={words("category")} options={categories} />}
      </form.Field>
      {hasProjects && (
        <form.Field name={`splits[${index}].project`}>
          {(field) => (
            <field.Lookup optional lookup={projectLookup} label={words("project")} noneLabel={t("sameProject")} />
          )}
        </form.Field>
      )}
    </Section>
  );
}
