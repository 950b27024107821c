import { NOTHING_FOUND, type Findings } from "@hr/rules/receipts/findings";
import sharp from "sharp";
import type { ReceiptReader } from "../src/features/receipts/reader/receipt-reader.ts";

const LUNCH: Findings = { total: "23.50", currency: "EUR", date: "2026-03-14", merchant: "Trattoria del Ponte" };

/** Spares tests the cost of reading: a photo that is wider than tall is always one lunch, and any other is unreadable. */
export function sampleReader(): ReceiptReader {
  return {
    async read(photo) {
      const { width, height } = await sharp(photo).metadata();
      return width > height ? LUNCH : NOTHING_FOUND;
    },
    rest() {},
  };
}
