import FileText from "lucide-react-native/icons/file-text";
import { useEffect, useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useApi } from "../../api/api-context.ts";
import { graphql } from "../../api/graphql.ts";
import { useDownload } from "../../api/use-download.ts";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile } from "../../device/device.ts";
import { Icon } from "../../ui/icon.tsx";
import { TapArea } from "../../ui/tap-area.tsx";
import { radius, space, themedStyles } from "../../ui/theme.ts";
import type { PressHandler } from "../../ui/use-press.ts";
import { PhotoViewer } from "./photo-viewer.tsx";
import type { Receipt } from "./receipt.ts";
import { useReceiptsText } from "./text.ts";

const RECEIPT_LINK = graphql(`
  query ReceiptLink($id: Id!) {
    receiptLink(id: $id)
  }
`);

interface Props {
  receipts: Receipt[];
  /** In place of the usual viewer. */
  onOpen?: (receipt: Receipt) => void;
}

export function ReceiptThumbnails({ receipts, onOpen }: Props): ReactNode {
  const t = useReceiptsText();
  const styles = useStyles();
  return (
    <View style={styles.several}>
      {receipts.map((receipt, index) => (
        <ReceiptThumbnail
          key={receipt.id}
          receipt={receipt}
          label={t("receipt", { number: index + 1 })}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

/** A receipt on the server. A photo opens in the viewer, and a PDF in the system's. */
export function ReceiptThumbnail({
  receipt,
  label,
  onOpen,
}: { receipt: Receipt; label: string } & Pick<Props, "onOpen">): ReactNode {
  const api = useApi();
  const download = useDownload();
  const [shownUri, setShownUri] = useState<string | null>(null);

  // Links expire, so the one to the whole file is asked for only now.
  async function open(): Promise<void> {
    const { receiptLink } = await api.request(RECEIPT_LINK, { id: receipt.id });
    if (receipt.thumbnailLink) setShownUri(api.urlOf(receiptLink));
    else await download({ link: receiptLink, name: `${label}.pdf` });
  }

  return (
    <>
      <Thumbnail
        label={label}
        uri={receipt.thumbnailLink && api.urlOf(receipt.thumbnailLink)}
        onPress={onOpen ? () => onOpen(receipt) : open}
      />
      {shownUri ? <PhotoViewer title={label} uri={shownUri} onClose={() => setShownUri(null)} /> : null}
    </>
  );
}

/** A file that is still on the device. */
export function FileThumbnail({ file, label }: { file: KeptFile; label: string }): ReactNode {
  const { files } = useDevice();
  const [uri, setUri] = useState<string | null>(null);
  const [open, setOpen] = useState(false);

  useEffect(() => {
    // The queue removes a file once it is sent. Its icon then stands in until the list has loaded.
    if (uri === null && file.mediaType.startsWith("image/")) files.uriOf(file).then(setUri, () => {});
  }, [files, file, uri]);

  return (
    <>
      <Thumbnail label={label} uri={uri} onPress={uri ? () => setOpen(true) : undefined} />
      {open && uri ? <PhotoViewer title={label} uri={uri} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

function Thumbnail({ label, uri, onPress }: { label: string; uri: string | null; onPress?: PressHandler }): ReactNode {
  const styles = useStyles();
  return (
    <TapArea label={label} disabled={!onPress} style={styles.thumbnail} onPress={onPress}>
      <Icon icon={FileText} size={24} />
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </TapArea>
  );
}

const useStyles = themedStyles((colours) => ({
  several: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.mutedSoft,
    overflow: "hidden",
  },
}));
