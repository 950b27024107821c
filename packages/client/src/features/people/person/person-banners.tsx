import { can } from "@hr/rules/accounts/access";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Banner } from "../../../ui/banner.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const CANCEL_EMAIL_CHANGE = graphql(`
  mutation CancelEmailChange($id: Id!) {
    cancelEmailChange(id: $id)
  }
`);

export function LeavingBanner({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const { employed, status, leavingDate, teamSize, successorName } = person;
  if (!employed || status === "deactivated" || leavingDate === null) return null;

  const sentences = [
    t("accessEnds", { day: leavingDate }),
    teamSize > 0 && (successorName ? t("teamPassesTo", { name: successorName }) : t("teamPassesToHr")),
    can(person, "organisation.manage") && t("lastHrStays"),
  ];
  return <Banner message={sentences.filter(Boolean).join(" ")} />;
}

export function NewAddressBanner({ person: { id, pendingEmail } }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const cancelEmailChange = useApiMutation(CANCEL_EMAIL_CHANGE);
  if (pendingEmail === null) return null;
  return (
    <Banner
      message={t("awaitsNewEmail", { email: pendingEmail })}
      action={{ label: t("keepOldEmail"), onPress: () => cancelEmailChange({ id }) }}
    />
  );
}
