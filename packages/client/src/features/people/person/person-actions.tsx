import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const INVITE_AGAIN = graphql(`
  mutation InviteAgain($id: Id!) {
    inviteAgain(id: $id)
  }
`);

const REACTIVATE = graphql(`
  mutation ReactivatePerson($id: Id!) {
    reactivatePerson(id: $id)
  }
`);

export function PersonActions({ person: { id, email, status, leavingDate } }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const navigator = useNavigator();
  const today = useToday();
  const inviteAgain = useApiMutation(INVITE_AGAIN);
  const reactivate = useApiMutation(REACTIVATE);

  async function invite(): Promise<void> {
    await inviteAgain({ id });
    showToast(t("invitationSent", { email }));
  }

  async function letBackIn(): Promise<void> {
    await reactivate({ id });
    if (leavingDate && leavingDate <= today) showToast(t("stillLeft", { day: leavingDate }));
  }

  return (
    <Actions>
      {status === "notInvited" && <Button kind="secondary" label={t("sendInvitation")} onPress={invite} />}
      {status === "invited" && <Button kind="secondary" label={t("inviteAgain")} onPress={invite} />}
      {status === "deactivated" && <Button kind="secondary" label={t("reactivate")} onPress={letBackIn} />}
      <Button label={t("editDetails")} onPress={() => navigator.open("personDetails", { id })} />
    </Actions>
  );
}
