import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { Banner } from "../../ui/banner.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { usePeopleText } from "./text.ts";

const UNINVITED = graphql(`
  query UninvitedCount {
    uninvitedCount
  }
`);

const INVITE_EVERYONE = graphql(`
  mutation InviteEveryone {
    count: inviteEveryone
  }
`);

/** Offers to invite all who were imported and not yet invited. Draws nothing if there are none. */
export function UninvitedBanner(): ReactNode {
  const t = usePeopleText();
  const count = useApiQuery(UNINVITED, {}).data?.uninvitedCount ?? 0;
  const inviteEveryone = useApiMutation(INVITE_EVERYONE);
  if (count === 0) return null;

  async function invite(): Promise<void> {
    showToast(t("sendingInvitations", await inviteEveryone({})));
  }

  return <Banner message={t("uninvited", { count })} action={{ label: t("inviteThem"), onPress: invite }} />;
}
