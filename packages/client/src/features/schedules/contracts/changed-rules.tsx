import { contractRules } from "@hr/rules/schedules/contract";
import { RULE_LABELS } from "@hr/rules/schedules/labels";
import { describeRules, type DescribedRules } from "@hr/rules/schedules/rule-words";
import type { ReactNode } from "react";
import type { Form } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { defineText } from "../../../text/define-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { SMART_WORKING_RULES } from "./rule-fields.tsx";
import { ruleValuesOf } from "./rule-values.ts";
import { useContractText } from "./text.ts";
import type { ContractFormProps, ContractValues } from "./use-contract-form.ts";

const useText = defineText("changedRules", {
  title: { en: "What this version changed", it: "Cosa è cambiato con questa versione" },
  keep: { en: "Keep the old setting: {{rule}}", it: "Mantieni com'era: {{rule}}" },
  change: { en: "Before: {{before}}\nNow: {{after}}", it: "Prima: {{before}}\nOra: {{after}}" },
  yes: { en: "Yes", it: "Sì" },
  no: { en: "No", it: "No" },
});

/** Lists how the version that is being corrected differs from the one before it. Each old setting can be kept. */
export function ChangedRules({
  form,
  contract,
  from,
  ...names
}: ContractFormProps & { form: Form<ContractValues> }): ReactNode {
  const t = useText();
  const words = useContractText();
  const { language, tag } = useLocale();
  const { smartWorkingEnabled } = useWorkplace().flags;

  const versions = contract?.versions ?? [];
  const position = versions.findIndex(({ validFrom }) => validFrom === from);
  const [before, after] = [versions[position - 1], versions[position]].map(
    (version) =>
      version && {
        words: describeRules(version.rules, names),
        values: ruleValuesOf(version.rules, names.categories, tag),
      },
  );
  if (!before || !after) return null;

  function textOf(value: DescribedRules[keyof DescribedRules]): string {
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (typeof value !== "object") return String(value);

    const text = value?.[language] ?? "–";
    return text.includes("\n") ? `\n${text}`.replaceAll("\n", "\n• ") : text;
  }

  const { rules } = form.values;
  const formOrder = Object.keys(RULE_LABELS);
  const changed = contractRules
    .keyof()
    .options.filter((name) => textOf(before.words[name]) !== textOf(after.words[name]))
    .filter((name) => smartWorkingEnabled || !SMART_WORKING_RULES.some((rule) => rule === name))
    .sort((one, other) => formOrder.indexOf(one) - formOrder.indexOf(other));
  if (changed.length === 0) return null;

  return (
    <Section title={t("title")} padded>
      {changed.map((name) => (
        <SwitchField
          key={name}
          label={t("keep", { rule: words(name) })}
          hint={t("change", { before: textOf(before.words[name]), after: textOf(after.words[name]) })}
          value={JSON.stringify(rules[name]) === JSON.stringify(before.values[name])}
          onChange={(keep) => form.set("rules", { ...rules, [name]: (keep ? before : after).values[name] })}
        />
      ))}
    </Section>
  );
}
