import type { RosterView } from "@hr/rules/schedules/roster/view";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useRosterText } from "./text.ts";

const DRAFTS = graphql(`
  query RosterDrafts($view: RosterViewInput!) {
    rosterDrafts(view: $view) {
      count
      people
      revision
      otherDate
    }
  }
`);

const PUBLISH = graphql(`
  mutation PublishRoster($view: RosterViewInput!, $revision: String!) {
    publishRoster(view: $view, revision: $revision)
  }
`);

const DISCARD = graphql(`
  mutation DiscardRosterDrafts($view: RosterViewInput!, $revision: String!) {
    discardRosterDrafts(view: $view, revision: $revision)
  }
`);

type Drafts = ResultOf<typeof DRAFTS>["rosterDrafts"] & { view: RosterView };

/** Null while the people of the view have no draft on any date. */
export function useDrafts(view: RosterView): Drafts | null {
  const drafts = useApiQuery(DRAFTS, { view }).data?.rosterDrafts;
  return drafts && (drafts.count > 0 || drafts.otherDate) ? { ...drafts, view } : null;
}

interface Props {
  drafts: Drafts;
  /** Some drafts on screen are not among these yet. */
  isSaving: boolean;
}

/** Publishes or discards the drafts in view. Once there are none, it leads to those of other days. */
export function DraftActions({ drafts: { view, count, people, revision, otherDate }, isSaving }: Props): ReactNode {
  const t = useRosterText();
  const common = useCommonText();
  const format = useFormat();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const sendPublish = useApiMutation(PUBLISH);
  const sendDiscard = useApiMutation(DISCARD);
  const period = format.period(view);

  async function publish(): Promise<void> {
    const message = t("publishMessage", { period, count: people });
    if (!(await confirm({ title: t("publishTitle", { count }), message, action: t("publish") }))) return;
    await sendPublish({ view, revision });
    showToast(t("published"));
  }

  async function discard(): Promise<void> {
    const question = { title: t("discardTitle", { count }), message: t("discardMessage", { period }) };
    if (await confirm({ ...question, action: t("discard"), destructive: true })) await sendDiscard({ view, revision });
  }

  if (count === 0 && otherDate) {
    const label = t("otherDrafts", { date: format.date(otherDate, "dayAndMonth") });
    return <Button kind="plain" label={label} onPress={() => navigator.setParams({ date: otherDate })} />;
  }
  return (
    <Actions>
      <Button kind="secondary" label={common("discard")} disabled={isSaving} onPress={discard} />
      <Button label={t("publishCount", { count })} disabled={isSaving} onPress={publish} />
    </Actions>
  );
}
