import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { SwitchField } from "../../ui/fields/switch-field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { useShowFailure } from "../../ui/overlays/use-show-failure.ts";
import { usePayslipsText } from "./text.ts";

const CONSULTANT_DELIVERS = graphql(`
  query ConsultantDelivers {
    consultantDelivers
  }
`);

const SWITCH = graphql(`
  mutation SwitchConsultantDelivery($on: Boolean!) {
    switchConsultantDelivery(on: $on)
  }
`);

export function ConsultantSwitch(): ReactNode {
  const t = usePayslipsText();
  const showFailure = useShowFailure();
  const { data } = useApiQuery(CONSULTANT_DELIVERS, {});
  const switchTo = useApiMutation(SWITCH);

  return (
    <Section padded>
      <SwitchField
        label={t("consultantDelivers")}
        hint={t("consultantHint")}
        value={data?.consultantDelivers ?? false}
        disabled={!data}
        onChange={(on) => void switchTo({ on }).catch(showFailure)}
      />
    </Section>
  );
}
