import type { ReactNode } from "react";
import { useCommonText } from "../text/common-text.ts";
import { SwitchField } from "../ui/fields/switch-field.tsx";
import { useBinding } from "./bound-fields.tsx";

/** The control of a form's `active` field. Records are archived with it, and never deleted. */
export function ActiveSwitch(): ReactNode {
  const t = useCommonText();
  return <SwitchField label={t("active")} hint={t("activeHint")} {...useBinding<boolean>()} />;
}
