import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Button } from "../../../ui/button.tsx";
import { ExportButton } from "../../../ui/export-button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import type { Delivery } from "./queries.ts";
import { useDeliveryText } from "./text.ts";

const EXPORT_FOR_PRINT = graphql(`
  mutation ExportDeliveryForPrint($id: Id!) {
    exportId: exportDeliveryForPrint(id: $id)
  }
`);

const WITHDRAW = graphql(`
  mutation WithdrawDelivery($id: Id!) {
    withdrawDelivery(id: $id)
  }
`);

export function PublishedActions({ delivery: { id, counts } }: { delivery: Delivery }): ReactNode {
  const t = useDeliveryText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const exportForPrint = useApiMutation(EXPORT_FOR_PRINT);
  const withdraw = useApiMutation(WITHDRAW);

  async function askToWithdraw(): Promise<void> {
    const question = { title: t("withdrawAllTitle"), message: t("withdrawMessage"), action: t("withdrawNow") };
    if (await confirm({ ...question, destructive: true })) await withdraw({ id }).then(navigator.back);
  }

  return (
    <Actions>
      <Button kind="danger" label={t("withdrawAll")} onPress={askToWithdraw} />
      {counts.toPrint > 0 && (
        <ExportButton label={t("print")} start={async () => (await exportForPrint({ id })).exportId} />
      )}
    </Actions>
  );
}
