import type { ReactNode } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDownload } from "../../../api/use-download.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import { useDeliveryText } from "./text.ts";

const INSPECT = graphql(`
  mutation InspectPersonalDocument($id: Id!) {
    file: inspectPersonalDocument(id: $id) {
      name
      link
    }
  }
`);

const WITHDRAW = graphql(`
  mutation WithdrawPersonalDocument($id: Id!) {
    withdrawPersonalDocument(id: $id)
  }
`);

interface Props {
  id: string;
  /** Its owner's. */
  name: string;
  isPublished: boolean;
  onClose: () => void;
}

export function DocumentSheet({ id, name, isPublished, onClose }: Props): ReactNode {
  const t = useDeliveryText();
  const api = useApi();
  const confirm = useConfirm();
  const download = useDownload();
  const withdraw = useApiMutation(WITHDRAW);

  async function askToWithdraw(): Promise<void> {
    const question = { title: t("withdrawTitle", { name }), message: t("withdrawMessage"), action: t("withdrawNow") };
    if (await confirm({ ...question, destructive: true })) await withdraw({ id }).then(onClose);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Text colour="muted">{t("audited")}</Text>
      <Actions>
        {isPublished && <Button kind="danger" label={t("withdraw")} onPress={askToWithdraw} />}
        <Button label={t("openFile")} onPress={async () => download((await api.request(INSPECT, { id })).file)} />
      </Actions>
    </Sheet>
  );
}
