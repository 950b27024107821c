import { bestReading, type ReadingState } from "@hr/rules/receipts/reading-state";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useOnline } from "../../../api/use-online.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { defineText } from "../../../text/define-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { CameraDenied, useIsAtDesk } from "../../receipts/receipt-sources.tsx";
import { useCamera } from "../../receipts/use-camera.ts";
import type { DraftReceipt } from "../../receipts/use-draft-receipts.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { useScanning } from "../use-scanning.ts";
import type { DraftEditor } from "./use-draft.ts";

const useText = defineText("receiptReading", {
  pending: { en: "Reading the receipt…", it: "Lettura della ricevuta…" },
  offline: { en: "Saved. It will be read once you are online.", it: "Salvata. Sarà letta appena torni online." },
  read: { en: "Receipt read. Check the details.", it: "Ricevuta letta. Controlla i dati." },
  no_total: { en: "The total could not be read. Type it in.", it: "Il totale non è leggibile. Inseriscilo tu." },
  unreadable: {
    en: "This photo is blurred or not a receipt. Type the details, or take another.",
    it: "La foto è sfocata o non è una ricevuta. Inserisci i dati o scattane un'altra.",
  },
  unreadablePdf: {
    en: "Nothing could be read from this PDF. Type the details.",
    it: "Non è stato possibile leggere questo PDF. Inserisci i dati.",
  },
  retake: { en: "Retake", it: "Ripeti" },
  scanNext: { en: "Scan next", it: "Prossima" },
});

const TONES: Record<ReadingState, Tone> = {
  pending: "accent",
  read: "good",
  no_total: "warning",
  unreadable: "warning",
};

function readingOf(receipt: DraftReceipt): ReadingState | null {
  if (!("payload" in receipt)) return receipt.reading;
  return receipt.refusal ? null : "pending";
}

function messageOf(
  reading: ReadingState,
  receipts: DraftReceipt[],
  online: boolean,
): ReadingState | "offline" | "unreadablePdf" {
  if (reading === "pending" && !online) return "offline";
  const hasPhoto = receipts.some((receipt) => "thumbnailLink" in receipt && receipt.thumbnailLink !== null);
  return reading === "unreadable" && !hasPhoto ? "unreadablePdf" : reading;
}

interface Props {
  receipts: DraftReceipt[];
  options: ExpenseOptions;
  draft: Pick<DraftEditor, "saveThen" | "takePhoto" | "addReceipts">;
}

/** How the reading of a draft's photo stands, and the way on to the next receipt. */
export function ReadingNotice({ receipts, options, draft }: Props): ReactNode {
  const t = useText();
  const navigator = useNavigator();
  const online = useOnline();
  const isAtDesk = useIsAtDesk();
  const { isCameraDenied, scan, startDrafts } = useScanning(options, (id) => navigator.replace("expense", { id }));
  const camera = useCamera(draft.takePhoto, draft.addReceipts);
  const reading = bestReading(receipts.map(readingOf));
  if (!reading) return null;

  const message = messageOf(reading, receipts, online);
  const action =
    message === "unreadable"
      ? { label: t("retake"), onPress: camera.photograph }
      : { label: t("scanNext"), onPress: () => draft.saveThen(scan) };
  return (
    <>
      <View aria-live="polite">
        <Banner tone={TONES[reading]} message={t(message)} action={isAtDesk ? undefined : action} />
      </View>
      {isCameraDenied && <CameraDenied onFiles={startDrafts} />}
      {camera.isDenied && <CameraDenied onFiles={draft.addReceipts} />}
    </>
  );
}
