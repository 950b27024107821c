import { addDays } from "@hr/rules/calendar/dates";
import { NOTHING_FOUND, type Findings } from "@hr/rules/receipts/findings";
import sharp from "sharp";
import type { ReceiptReader } from "../src/features/receipts/reader/receipt-reader.ts";

const LUNCH: Findings = {
  ...NOTHING_FOUND,
  total: "23.50",
  currency: "EUR",
  vat: "2.14",
  vatNumber: "IT01234567897",
  merchant: "Trattoria del Ponte",
};

/** Spares tests the cost of reading: a photo that is wider than tall is always one lunch, and any other is unreadable. */
export function sampleReader(): ReceiptReader {
  return {
    async read(photo, today) {
      const { width, height } = await sharp(photo).metadata();
      return width > height ? { ...LUNCH, date: addDays(today, -4) } : NOTHING_FOUND;
    },
    rest() {},
  };
}
