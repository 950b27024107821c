import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { SentBack } from "../../../slots.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { KeyHints, useKeys } from "../../../ui/keys.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, themedStyles, useIsWide } from "../../../ui/theme.ts";
import { useRequestText } from "../../approvals/request/text.ts";
import { ReceiptPages, ReceiptPreload } from "../../receipts/receipt-pages.tsx";
import type { Receipt } from "../../receipts/receipt.ts";
import { ViewerFrame } from "../../receipts/viewer-parts.tsx";
import { Facts } from "../detail/facts.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { OverriddenRate, Warnings } from "../warnings.tsx";
import { SendBackBox } from "./send-back-box.tsx";
import { useReviewText } from "./text.ts";

/** One receipt of a line, or a line that has none. Its id is the receipt's, or else the line's. */
interface Slide {
  id: string;
  line: Expense;
  receipt: Receipt | null;
}

interface Props {
  lines: Expense[];
  /** The receipt to start at, if not the first. */
  startId: string | null;
  sentBack: SentBack | undefined;
  onClose: () => void;
}

function slidesOf(line: Expense): Slide[] {
  if (line.receipts.length === 0) return [{ id: line.id, line, receipt: null }];
  return line.receipts.map((receipt) => ({ id: receipt.id, line, receipt }));
}

/** Goes through a report on the whole screen, with each receipt beside what is claimed for it. */
export function ReceiptReview({ lines, startId, sentBack, onClose }: Props): ReactNode {
  const t = useReviewText();
  const words = useExpenseText();
  const common = useCommonText();
  const keyNames = useRequestText();
  const styles = useStyles();
  const wide = useIsWide();
  const [shownId, setShownId] = useState(startId);
  const [zoom, setZoom] = useState(1);

  const slides = lines.flatMap(slidesOf);
  const place = Math.max(
    0,
    slides.findIndex(({ id }) => id === shownId),
  );
  const [previous, slide, next] = [slides[place - 1], slides[place], slides[place + 1]];
  const title = t("place", { number: lines.findIndex((line) => line === slide?.line) + 1, total: lines.length });

  function show(other: Slide | undefined): void {
    if (!other) return;
    setShownId(other.id);
    setZoom(1);
  }

  const goOn = (): void => (next ? show(next) : onClose());
  useKeys(
    { ArrowLeft: () => show(previous), ArrowRight: goOn, Delete: () => slide && sentBack?.toggle(slide.line.id) },
    title,
  );
  if (!slide) return null;

  const { line, receipt } = slide;
  const receiptPlace =
    receipt && t("receiptPlace", { number: line.receipts.indexOf(receipt) + 1, total: line.receipts.length });
  const moveHint = { keys: "← →", action: t("move") };
  return (
    <ViewerFrame title={title} zoom={zoom} onZoom={setZoom} onClose={onClose}>
      <View style={[styles.body, wide && styles.sideBySide]}>
        <View style={styles.picture}>
          {receipt && receiptPlace ? (
            <ReceiptPages key={receipt.id} id={receipt.id} label={receiptPlace} zoom={zoom} />
          ) : (
            <EmptyState icon={ReceiptText} title={words("noReceipt")} />
          )}
          {next?.receipt && <ReceiptPreload id={next.receipt.id} />}
        </View>
        <View style={wide ? styles.besidePicture : styles.underPicture}>
          <ScrollView contentContainerStyle={styles.claim}>
            <Claim line={line} caption={line.receipts.length > 1 ? receiptPlace : null} />
          </ScrollView>
          <View style={styles.actions}>
            {sentBack && <SendBackBox line={line} sentBack={sentBack} />}
            <Actions>
              <Button kind="secondary" label={t("previous")} disabled={!previous} onPress={() => show(previous)} />
              <Button label={next ? t("next") : common("done")} onPress={goOn} />
            </Actions>
          </View>
        </View>
      </View>
      <KeyHints hints={sentBack ? [moveHint, { keys: keyNames("deleteKey"), action: t("sendBack") }] : [moveHint]} />
    </ViewerFrame>
  );
}

function Claim({ line, caption }: { line: Expense; caption: string | null }): ReactNode {
  const format = useFormat();
  const wide = useIsWide();
  const { title, value } = useExpenseSummary()(line);
  // The receipt is in the currency that was paid.
  const claimed = line.amount === null ? value : format.money(line.amount, line.currency);
  return (
    <>
      <Stack gap="none">
        <Text variant={wide ? "figure" : "title"}>{claimed}</Text>
        <Text colour="muted">{[title, format.date(line.date), caption].filter(Boolean).join(" · ")}</Text>
      </Stack>
      <Warnings warnings={line.warnings} />
      <OverriddenRate expense={line} />
      {wide ? <Facts expense={line} /> : line.note !== "" && <Text variant="small">{line.note}</Text>}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  body: { flex: 1, borderTopWidth: 1, borderColor: colours.line },
  sideBySide: { flexDirection: "row" },
  picture: { flex: 1, backgroundColor: colours.ground },
  besidePicture: { width: 400, borderLeftWidth: 1, borderColor: colours.line },
  underPicture: { maxHeight: "50%", borderTopWidth: 1, borderColor: colours.line },
  claim: { gap: space.m, padding: space.l, paddingBottom: space.xs },
  actions: { gap: space.xs, padding: space.l, paddingTop: space.xs },
}));
