import type { Language, Translated } from "../language.ts";
import { formatMoney } from "../money/currency.ts";
import type { ApproverKind, WorkflowStep } from "./workflow.ts";

export const APPROVER_KIND_NAMES: Record<ApproverKind, Translated> = {
  manager: { en: "Manager", it: "Responsabile" },
  lead: { en: "Project lead", it: "Capo progetto" },
  hr: { en: "HR", it: "HR" },
  person: { en: "A person", it: "Persona" },
};

const FROM: Translated = { en: "from", it: "da" };
const NO_STEPS: Translated = { en: "No extra steps", it: "Nessun passaggio aggiuntivo" };

/** As in "Manager → HR (from €500.00)". The settings and the audit record word it alike. */
export function describeWorkflow(
  steps: (WorkflowStep & { personName: string | null })[],
  { currency, language, locale }: { currency: string; language: Language; locale: string },
): string {
  const parts = steps.map(({ kind, personName, amountOver }) => {
    const approver = personName ?? APPROVER_KIND_NAMES[kind][language];
    if (amountOver === null) return approver;
    return `${approver} (${FROM[language]} ${formatMoney(amountOver, currency, locale)})`;
  });
  return parts.join(" → ") || NO_STEPS[language];
}
