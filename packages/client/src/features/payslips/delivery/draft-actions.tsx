import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import type { Delivery } from "./queries.ts";
import { useDeliveryText } from "./text.ts";
import { useWarnings } from "./use-warnings.ts";

const PUBLISH = graphql(`
  mutation PublishDelivery($id: Id!, $revision: Int!) {
    publishDelivery(id: $id, revision: $revision)
  }
`);

const SPLIT_AGAIN = graphql(`
  mutation SplitDeliveryAgain($id: Id!) {
    splitDeliveryAgain(id: $id)
  }
`);

const DELETE = graphql(`
  mutation DeleteDelivery($id: Id!) {
    deleteDelivery(id: $id)
  }
`);

export function DraftActions({ delivery }: { delivery: Delivery }): ReactNode {
  const t = useDeliveryText();
  const common = useCommonText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const warnings = useWarnings(delivery);
  const publish = useApiMutation(PUBLISH);
  const splitAgain = useApiMutation(SPLIT_AGAIN);
  const deleteDelivery = useApiMutation(DELETE);

  const { id, revision, status, failure, isOutdated, counts } = delivery;
  const count = counts.recipients - counts.repeats;
  const needsSplit = isOutdated || failure === "SPLIT_INTERRUPTED";

  async function askToPublish(): Promise<void> {
    const message = [t("publishMessage"), ...warnings].join(" ");
    if (await confirm({ title: t("publishTitle", { count }), message, action: t("publishNow") })) {
      await publish({ id, revision });
    }
  }

  async function askToDelete(): Promise<void> {
    const question = {
      title: common("deleteTitle"),
      message: common("deleteMessage"),
      action: common("deleteForGood"),
    };
    if (await confirm({ ...question, destructive: true })) await deleteDelivery({ id }).then(navigator.back);
  }

  return (
    <Actions>
      <Button kind="danger" label={common("delete")} onPress={askToDelete} />
      {needsSplit && <Button label={t("splitAgain")} onPress={() => splitAgain({ id })} />}
      {status === "draft" && !needsSplit && (
        <Button label={t("publish")} disabled={count === 0} onPress={askToPublish} />
      )}
    </Actions>
  );
}
