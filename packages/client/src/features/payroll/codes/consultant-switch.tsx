import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { usePress } from "../../../ui/use-press.ts";
import { useCodesText } from "./text.ts";

const CONSULTANT_KEEPS_CODES = graphql(`
  query ConsultantKeepsCodes {
    consultantKeepsCodes
    hasPayrollConsultant
  }
`);

const LET_CONSULTANT_KEEP_CODES = graphql(`
  mutation LetConsultantKeepCodes($allowed: Boolean!) {
    letConsultantKeepCodes(allowed: $allowed)
  }
`);

/** It takes effect at once. */
export function ConsultantSwitch(): ReactNode {
  const t = useCodesText();
  const common = useCommonText();
  const { data } = useApiQuery(CONSULTANT_KEEPS_CODES, {});
  const letKeepCodes = useApiMutation(LET_CONSULTANT_KEEP_CODES);
  const allowed = data?.consultantKeepsCodes ?? false;
  const toggle = usePress(async () => {
    await letKeepCodes({ allowed: !allowed });
    showToast(common("saved"));
  });

  if (!allowed && !data?.hasPayrollConsultant) return null;
  return (
    <Section padded>
      <SwitchField label={t("allow")} hint={t("allowHint")} value={allowed} onChange={() => toggle.press()} />
    </Section>
  );
}
