import { Refusal } from "@hr/rules/refusals/refusal";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useQueue } from "../../sync/queue-context.ts";
import type { QueuedWrite } from "../../sync/queued-write.ts";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { useCommonText } from "../../text/common-text.ts";
import { Button, IconButton } from "../../ui/button.tsx";
import { FieldNote } from "../../ui/fields/field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { useRowStyles } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useReceiptsText } from "./text.ts";
import { FileThumbnail, ReceiptThumbnail } from "./thumbnails.tsx";
import type { DraftReceipt, DraftReceipts } from "./use-draft-receipts.ts";

export function DraftReceiptList({ receipts }: { receipts: DraftReceipts }): ReactNode {
  if (receipts.all.length === 0) return null;
  return (
    <Section>
      {receipts.all.map((receipt, index) => (
        <ReceiptRow key={receipt.id} receipt={receipt} number={index + 1} onRemove={() => receipts.remove(receipt)} />
      ))}
    </Section>
  );
}

function ReceiptRow({
  receipt,
  number,
  onRemove,
}: {
  receipt: DraftReceipt;
  number: number;
  onRemove: () => Promise<void>;
}): ReactNode {
  const t = useReceiptsText();
  const common = useCommonText();
  const styles = useRowStyles();
  const confirm = useConfirm();
  const queue = useQueue();
  const label = t("receipt", { number });
  const isQueued = "payload" in receipt;

  async function remove(): Promise<void> {
    const question = {
      title: t("removeTitle"),
      message: t("removeMessage"),
      action: common("remove"),
      destructive: true,
    };
    if ((isQueued && receipt.refusal) || (await confirm(question))) await onRemove();
  }

  return (
    <View style={styles.row}>
      {isQueued ? (
        <FileThumbnail file={receipt.payload.file} label={label} />
      ) : (
        <ReceiptThumbnail receipt={receipt} label={label} />
      )}
      <Stack gap="xs" grow>
        <Text>{label}</Text>
        {isQueued && <UploadState write={receipt} />}
      </Stack>
      {isQueued && receipt.state === "retrying" && <Button kind="plain" label={t("retry")} onPress={queue.wake} />}
      <IconButton icon={Trash} label={t("remove", { number })} onPress={remove} />
    </View>
  );
}

function UploadState({ write: { state, refusal } }: { write: QueuedWrite }): ReactNode {
  const t = useReceiptsText();
  const failureText = useFailureText();
  if (refusal) return <FieldNote error={failureText(Refusal.from(refusal))} />;
  return state === "retrying" ? <FieldNote hint={t("uploadFailed")} /> : <WriteBadge state={state} />;
}
