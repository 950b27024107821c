import { otherDateRead } from "@hr/rules/receipts/reading-state";
import type { ReactNode } from "react";
import { defineText } from "../../../text/define-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import type { Receipt } from "../../receipts/receipt.ts";
import type { ExpenseForm } from "./values.ts";

const useText = defineText("receiptDate", {
  dated: { en: "The receipt seems to be from {{date, date}}.", it: "Data letta sulla ricevuta: {{date, date}}." },
  useIt: { en: "Use that date", it: "Usa questa data" },
});

export function ReceiptDateOffer({ form, receipts }: { form: ExpenseForm; receipts: Receipt[] }): ReactNode {
  const t = useText();
  const date = otherDateRead(receipts, form.values.date);
  if (!date || form.isEdited("date")) return null;
  return (
    <Banner message={t("dated", { date })} action={{ label: t("useIt"), onPress: () => form.set("date", date) }} />
  );
}
