import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { LookupField, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import { colleagueLookup } from "../../people/lookups.ts";
import { useWorkflowText } from "./text.ts";
import { WorkflowList } from "./workflow-list.tsx";

const FALLBACK = graphql(`
  query FallbackApprover {
    fallbackApprover {
      id
      name
    }
  }
`);

const SET_FALLBACK = graphql(`
  mutation SetFallbackApprover($approverId: Id) {
    setFallbackApprover(approverId: $approverId)
  }
`);

export default function WorkflowsScreen(): ReactNode {
  const t = useWorkflowText();
  return (
    <Screen>
      <WorkflowList scope="organisation" title={t("workflows")} footnote={t("workflowsHint")} />
      <FallbackField />
    </Screen>
  );
}

function FallbackField(): ReactNode {
  const t = useWorkflowText();
  const common = useCommonText();
  const showFailure = useShowFailure();
  const setFallback = useApiMutation(SET_FALLBACK);
  const { data } = useApiQuery(FALLBACK, {});
  if (!data) return null;

  function save(approver: Choice | null): void {
    setFallback({ approverId: approver?.id }).then(() => showToast(common("saved")), showFailure);
  }

  return (
    <LookupField
      optional
      label={t("fallback")}
      hint={t("fallbackHint")}
      lookup={colleagueLookup}
      value={data.fallbackApprover}
      onChange={save}
    />
  );
}
