import { CLOCKS_PER_DAY } from "@hr/rules/organisation/inputs";
import type { ReactNode } from "react";
import { boundFields } from "../../forms/bound-fields.tsx";
import { useOrganisationText } from "./text.ts";

const OPTIONS = CLOCKS_PER_DAY.map((value) => ({ value, label: String(value) }));

/** The control of a form's `clocksPerDay` field. */
export function ClocksField(): ReactNode {
  const t = useOrganisationText();
  return <boundFields.Segments label={t("clocksPerDay")} hint={t("clocksHint")} options={OPTIONS} />;
}
