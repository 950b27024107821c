import { formatDate } from "@hr/rules/calendar/format-dates";
import type { ExpenseInput } from "@hr/rules/expenses/expense";
import { formatMoney } from "@hr/rules/money/currency";
import sharp from "sharp";

type Purchase = Pick<ExpenseInput, "merchant" | "date" | "amount" | "vat" | "currency" | "paymentMethod">;

/** A picture of a till receipt lying on a table. */
export function drawReceipt({ merchant, date, amount, vat, currency, paymentMethod }: Purchase): Promise<Buffer> {
  const line = (y: number, label: string, value: number | null, weight = "normal"): string => `
    <g font-weight="${weight}">
      <text x="80" y="${y}">${label}</text>
      <text x="480" y="${y}" text-anchor="end">${formatMoney(value ?? 0, currency, "it-IT")}</text>
    </g>`;
  const picture = `
    <svg xmlns="http://www.w3.org/2000/svg" width="560" height="720" font-family="monospace" font-size="20">
      <rect width="560" height="720" fill="#8a7560"/>
      <g transform="rotate(-1.5 280 360)" fill="#2a2a2a">
        <rect x="50" y="40" width="460" height="640" fill="#faf8f2"/>
        <g text-anchor="middle">
          <text x="280" y="120" font-size="26" font-weight="bold">${merchant.toUpperCase()}</text>
          <text x="280" y="190">DOCUMENTO COMMERCIALE</text>
          <text x="280" y="570">${formatDate(date, "it-IT")}</text>
          <text x="280" y="620">FAC-SIMILE</text>
        </g>
        <path d="M80 230h400M80 330h400M80 510h400" stroke="#2a2a2a" stroke-dasharray="6 5"/>
        ${line(287, "Reparto 1", amount)}
        ${line(385, "TOTALE COMPLESSIVO", amount, "bold")}
        ${line(425, "di cui IVA", vat)}
        ${line(465, paymentMethod === "cash" ? "Contanti" : "Carta", amount)}
      </g>
    </svg>`;
  return sharp(Buffer.from(picture.trim())).jpeg().toBuffer();
}
