import type { Translated } from "@hr/rules/language";
import type { ReceiptsRefusal } from "@hr/rules/receipts/refusals";

export const receiptsRefusals: Record<ReceiptsRefusal, Translated> = {
  RECEIPT_UNREADABLE: { en: "This file is neither a photo nor a PDF.", it: "Il file non è né una foto né un PDF." },
};
