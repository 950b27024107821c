import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import type { KeptFile } from "../../../device/device.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { RECEIPT_MEDIA_TYPES, type Receipt } from "../../receipts/receipt.ts";
import { useReceiptsText } from "../../receipts/text.ts";
import { FileThumbnail, ReceiptThumbnail } from "../../receipts/thumbnails.tsx";
import { useAmendmentText } from "./text.ts";

export interface ReceiptChange {
  file: KeptFile;
  /** Null adds the file. */
  oldReceiptId: string | null;
}

interface Props {
  receipts: Receipt[];
  change: ReceiptChange | null;
  onChange: (change: ReceiptChange | null) => void;
}

/** Lets HR replace one receipt, or add one. */
export function ReceiptChangeField({ receipts, change, onChange }: Props): ReactNode {
  const t = useAmendmentText();
  const receiptsText = useReceiptsText();
  const { files } = useDevice();

  async function pick(oldReceiptId: string | null): Promise<void> {
    const [file] = await files.pick({ mediaTypes: RECEIPT_MEDIA_TYPES, multiple: false });
    if (file) onChange({ file, oldReceiptId });
  }

  return (
    <Section>
      {receipts.map((receipt, index) => {
        const label = receiptsText("receipt", { number: index + 1 });
        return (
          receipt.id !== change?.oldReceiptId && (
            <Row
              key={receipt.id}
              title={label}
              leading={<ReceiptThumbnail receipt={receipt} label={label} />}
              trailing={!change && <Button kind="plain" label={t("replace")} onPress={() => pick(receipt.id)} />}
            />
          )
        );
      })}
      {change ? (
        <Row
          title={t("newReceipt")}
          subtitle={change.file.name}
          leading={<FileThumbnail file={change.file} label={t("newReceipt")} />}
          trailing={<Button kind="plain" label={t("undo")} onPress={() => onChange(null)} />}
        />
      ) : (
        <Row icon={Plus} title={t("addReceipt")} onPress={() => pick(null)} />
      )}
    </Section>
  );
}
