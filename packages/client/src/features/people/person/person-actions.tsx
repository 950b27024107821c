import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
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

export function PersonActions({
  person: { id, email, status },
  onReactivate,
}: {
  person: Person;
  onReactivate: () => void;
}): ReactNode {
  const t = usePeopleText();
  const navigator = useNavigator();
  const inviteAgain = useApiMutation(INVITE_AGAIN);

  async function invite(): Promise<void> {
    await inviteAgain({ id });
    showToast(t("sendingInvitation", { email }));
  }

  return (
    <Actions>
      {status === "notInvited" && email !== "" && (
        <Button kind="secondary" label={t("sendInvitation")} onPress={invite} />
      )}
      {status === "invited" && <Button kind="secondary" label={t("inviteAgain")} onPress={invite} />}
      {status === "deactivated" && <Button kind="secondary" label={t("reactivate")} onPress={onReactivate} />}
      <Button label={t("editDetails")} onPress={() => navigator.open("personDetails", { id })} />
    </Actions>
  );
}
