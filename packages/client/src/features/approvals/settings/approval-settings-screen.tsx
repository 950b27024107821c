import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useCan } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { IconButton } from "../../../ui/button.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Row } from "../../../ui/row.tsx";
import { WorkflowList } from "../workflows/workflow-list.tsx";
import { DelegateSheet } from "./delegate-sheet.tsx";
import { useSettingsText } from "./text.ts";

const DELEGATIONS = graphql(`
  query Delegations {
    delegations {
      id
      delegateName
      start
      end
    }
  }
`);

const END_DELEGATION = graphql(`
  mutation EndDelegation($id: Id!) {
    endDelegation(id: $id)
  }
`);

export default function ApprovalSettingsScreen(): ReactNode {
  const t = useSettingsText();
  const format = useFormat();
  const leadsTeam = useCan("team.lead");
  const query = useApiQuery(DELEGATIONS, {});
  const [naming, setNaming] = useState(false);

  return (
    <Screen>
      <Loaded query={query}>
        {({ delegations }) => (
          <>
            <Section title={t("delegates")} footnote={t("delegatesHint")}>
              {delegations.map(({ id, delegateName, ...period }) => (
                <Row
                  key={id}
                  leading={<Avatar name={delegateName} />}
                  title={delegateName}
                  subtitle={format.period(period)}
                  trailing={<EndButton id={id} name={delegateName} />}
                />
              ))}
              <Row icon={Plus} title={t("nameDelegate")} onPress={() => setNaming(true)} />
            </Section>
            {leadsTeam && <WorkflowList scope="team" title={t("teamSteps")} footnote={t("teamStepsHint")} />}
          </>
        )}
      </Loaded>
      {naming && <DelegateSheet onClose={() => setNaming(false)} />}
    </Screen>
  );
}

function EndButton({ id, name }: { id: string; name: string }): ReactNode {
  const t = useSettingsText();
  const confirm = useConfirm();
  const endDelegation = useApiMutation(END_DELEGATION);

  async function end(): Promise<void> {
    const question = { title: t("endTitle"), message: t("endMessage", { name }), action: t("endAction") };
    if (await confirm({ ...question, destructive: true })) await endDelegation({ id });
  }

  return <IconButton icon={Trash2} label={t("endDelegation", { name })} onPress={end} />;
}
